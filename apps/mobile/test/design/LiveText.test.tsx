import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LiveText } from '../../src/design/LiveText';

it('announces each new text once on iOS', () => {
  render(<LiveText>1 card</LiveText>);
  screen.rerender(<LiveText color="danger">1 card</LiveText>);
  screen.rerender(<LiveText>2 cards</LiveText>);

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.map(([text]) => text)).toEqual(['1 card', '2 cards']);
});
