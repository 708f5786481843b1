import { createCredentials } from '../../src/api/credentials';

it('reports parallel refusals of the current token once', () => {
  const onRefusal = jest.fn();
  const credentials = createCredentials(onRefusal);
  credentials.setToken('current');

  credentials.reportRefusal('current');
  credentials.reportRefusal('current');

  expect(onRefusal).toHaveBeenCalledTimes(1);
});

it('ignores a late refusal of an earlier token', () => {
  const credentials = createCredentials(jest.fn());
  credentials.setToken('current');

  credentials.reportRefusal('earlier');

  expect(credentials.getToken()).toBe('current');
});
