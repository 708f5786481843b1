import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { timings } from './motion';

const closedIndex = -1;

/** An exit that delays the user's action is the shorter one. */
function getExitTiming(onClosed: (() => void) | undefined) {
  return onClosed ? timings.fast : timings.base;
}

/** Runs the exit of the `BottomSheet` that has `bottomSheetRef` and `handleAnimate`. */
export function useSheetExit(onClose: () => void) {
  const bottomSheetRef = useRef<BottomSheet>(null);
  const onClosedRef = useRef<(() => void) | undefined>(undefined);
  const [phase, setPhase] = useState<'open' | 'closing' | 'closed'>('open');
  const isMotionReduced = useReducedMotion();

  const finishClosing = useEffectEvent(() => {
    const onClosed = onClosedRef.current ?? onClose;
    onClosedRef.current = undefined;
    onClosed();
    setPhase('closed');
  });

  useEffect(() => {
    if (phase === 'closed') {
      // `onClose` left the sheet mounted, so it returns instead of blocking the screen unseen.
      bottomSheetRef.current?.snapToIndex(0);
    }
    if (phase !== 'closing') {
      return;
    }
    // The library reports no close when it is dismissed before its first layout, so a timer does.
    const durationMs = isMotionReduced ? 0 : getExitTiming(onClosedRef.current).duration;
    const timer = setTimeout(() => finishClosing(), durationMs);
    return () => clearTimeout(timer);
  }, [phase, isMotionReduced]);

  function startClosing(onClosed?: () => void) {
    onClosedRef.current ??= onClosed;
    Keyboard.dismiss();
    // `onAnimate` comes from the UI thread. After a 0 ms timer it would start a second exit.
    if (!isMotionReduced) {
      bottomSheetRef.current?.close(getExitTiming(onClosedRef.current));
    }
    setPhase('closing');
  }

  /** A swipe starts the exit inside the library. */
  function handleAnimate(_fromIndex: number, toIndex: number) {
    if (toIndex === closedIndex) {
      setPhase('closing');
    }
  }

  return { bottomSheetRef, isClosing: phase === 'closing', startClosing, handleAnimate };
}
