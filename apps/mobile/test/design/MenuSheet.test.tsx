import { act, fireEvent, render, screen } from '@testing-library/react-native';

import '../support/failOnConsole';
import { MenuSheet } from '../../src/design/MenuSheet';

function chooseItem() {
  const calls: string[] = [];
  const items = [{ label: 'Rename', onPress: () => calls.push('onPress') }];
  render(<MenuSheet isOpen title="Board" items={items} onClose={() => calls.push('onClose')} />);
  const item = screen.getByRole('button', { name: 'Rename' });
  fireEvent.press(item);
  return { calls, item };
}

beforeEach(() => jest.useFakeTimers());

it('stays mounted during its exit animation', () => {
  const { calls } = chooseItem();
  act(() => jest.advanceTimersByTime(119));

  expect(calls).toEqual([]);
});

it('closes before it runs the chosen item', () => {
  const { calls } = chooseItem();
  act(() => jest.advanceTimersByTime(120));

  expect(calls).toEqual(['onClose', 'onPress']);
});

it('runs an item once when it is pressed twice', () => {
  const { calls, item } = chooseItem();
  fireEvent.press(item);
  act(() => jest.advanceTimersByTime(1000));

  expect(calls).toEqual(['onClose', 'onPress']);
});
