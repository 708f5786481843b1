import { parseLink } from '../../src/navigation/linkRoutes';

const BOARD_ID = '3f2b8c1e-5a47-4d0b-9c36-7e1f0a2d4b58';

it.each([
  ['/sign-in/a-b_c', { name: 'SignIn', params: { token: 'a-b_c' } }],
  ['/join/a-b_c?utm_source=mail', { name: 'Join', params: { token: 'a-b_c' } }],
  [
    `/boards/${BOARD_ID}?focusCardId=card&connectFromCardId=other`,
    { name: 'Board', params: { boardId: BOARD_ID, openCardId: 'card' } },
  ],
])('parses %s', (path, expected) => {
  expect(parseLink(path)).toEqual(expected);
});

it.each(['/', '/Settings', '/join/', '/join/%E0%A4%A', '/boards/..%2Faccount', '/terms'])(
  'ignores %s',
  path => {
    expect(parseLink(path)).toBeNull();
  }
);
