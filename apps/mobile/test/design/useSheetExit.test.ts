import type BottomSheet from '@gorhom/bottom-sheet';
import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import '../support/failOnConsole';
import { useSheetExit } from '../../src/design/useSheetExit';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const UI_THREAD_DELAY_MS = 16;

/** The library's stand-in reports a close one frame late, as a phone's UI thread does. */
function renderSheetExit({ isMotionReduced = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const onClose = jest.fn();
  const snapToIndex = jest.fn();
  const { result, unmount } = renderHook(() => useSheetExit(onClose));
  const close = () => setTimeout(() => result.current.handleAnimate(0, -1), UI_THREAD_DELAY_MS);
  result.current.bottomSheetRef.current = { close, snapToIndex } as unknown as BottomSheet;
  return { result, unmount, onClose, snapToIndex };
}

function advanceTime(...durationsMs: number[]) {
  durationsMs.forEach(durationMs => act(() => jest.advanceTimersByTime(durationMs)));
}

beforeEach(() => jest.useFakeTimers());

it('closes after a swipe', () => {
  const { result, onClose } = renderSheetExit();
  act(() => result.current.handleAnimate(0, -1));
  advanceTime(200);

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps the chosen action when the backdrop is tapped during the exit', () => {
  const { result } = renderSheetExit();
  const onClosed = jest.fn();
  act(() => result.current.startClosing(onClosed));
  act(() => result.current.startClosing());
  advanceTime(200);

  expect(onClosed).toHaveBeenCalledTimes(1);
});

it('reopens a sheet that stays mounted', () => {
  const { result, snapToIndex } = renderSheetExit();
  act(() => result.current.startClosing());
  advanceTime(UI_THREAD_DELAY_MS, 200);

  expect(snapToIndex).toHaveBeenCalledWith(0);
});

it('does not call onClose after it unmounts', () => {
  const { result, unmount, onClose } = renderSheetExit();
  act(() => result.current.startClosing());
  unmount();
  advanceTime(200);

  expect(onClose).not.toHaveBeenCalled();
});

it('closes once with reduced motion', () => {
  const { result, onClose } = renderSheetExit({ isMotionReduced: true });
  act(() => result.current.startClosing());
  advanceTime(0, UI_THREAD_DELAY_MS, 200);

  expect(onClose).toHaveBeenCalledTimes(1);
});
