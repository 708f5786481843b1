import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { FullWindowOverlay } from 'react-native-screens';

import '../support/failOnConsole';
import { Sheet } from '../../src/design/Sheet';
import { showToast } from '../../src/design/toast';
import { RootToastHost } from '../../src/design/ToastHost';

const UNDO_ACTION = { label: 'Undo', onPress: () => undefined };

function Hosts({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <>
      <Sheet isOpen={isSheetOpen} title="Options" onClose={() => undefined} />
      <RootToastHost />
    </>
  );
}

function getSheetOverlay() {
  const overlays = screen.UNSAFE_getAllByType(FullWindowOverlay);
  return within(overlays.find(overlay => within(overlay).queryByText('Options'))!);
}

beforeEach(() => jest.useFakeTimers());

it('shows a toast in the layer of an open sheet', () => {
  render(<Hosts isSheetOpen />);
  act(() => showToast({ message: 'Card deleted' }));

  expect(getSheetOverlay().getByText('Card deleted')).toBeOnTheScreen();
});

it('drops a confirmation when a sheet opens', () => {
  render(<Hosts isSheetOpen={false} />);
  act(() => showToast({ message: 'Plan copied' }));
  screen.rerender(<Hosts isSheetOpen />);

  expect(screen.queryByText('Plan copied')).toBeNull();
});

it('moves a toast with an action above a sheet that opens', () => {
  render(<Hosts isSheetOpen={false} />);
  act(() => showToast({ message: 'Card deleted', action: UNDO_ACTION }));
  screen.rerender(<Hosts isSheetOpen />);

  expect(getSheetOverlay().getByText('Card deleted')).toBeOnTheScreen();
});

it('keeps a toast when its sheet closes', () => {
  render(<Hosts isSheetOpen />);
  act(() => showToast({ message: 'Card deleted' }));
  screen.rerender(<Hosts isSheetOpen={false} />);

  expect(screen.getByText('Card deleted')).toBeOnTheScreen();
});

it('shows a toast outside a sheet that is closing', () => {
  render(<Hosts isSheetOpen />);
  const sheetOverlay = getSheetOverlay();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  act(() => showToast({ message: 'Card deleted' }));

  expect(sheetOverlay.queryByText('Card deleted')).toBeNull();
});

it('does not repeat an expired toast in the next sheet', () => {
  render(<Hosts isSheetOpen={false} />);
  act(() => showToast({ message: 'Card deleted', action: UNDO_ACTION }));
  act(() => jest.advanceTimersByTime(8000));
  screen.rerender(<Hosts isSheetOpen />);

  expect(screen.queryByText('Card deleted')).toBeNull();
});
