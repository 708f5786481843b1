import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { forgetConfirmationToast } from './toast';
import { ToastView } from './ToastView';
import { useIsTopToastHost } from './useIsTopToastHost';

/** The height of the canvas's header with its margins. */
const headerClearance = 72;

function TopToast() {
  return <ToastView topOffset={useSafeAreaInsets().top + headerClearance} />;
}

/** Shows toasts over the canvas and sheet routes. Mounted once, after the navigator. */
export function RootToastHost() {
  if (!useIsTopToastHost('root')) {
    return null;
  }
  // iOS presents modal routes above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <TopToast />
    </FullWindowOverlay>
  ) : (
    <TopToast />
  );
}

/** A `Sheet` has a window layer of its own, which covers every other host. */
export function SheetToastHost() {
  // An earlier confirmation would cover the title of a tall sheet.
  useEffect(forgetConfirmationToast, []);
  return useIsTopToastHost('sheet') && <TopToast />;
}

interface ScreenToastHostProps {
  /** The distance from the bottom edge of the parent view. */
  bottomOffset: number;
}

function BottomToastHost({ bottomOffset }: ScreenToastHostProps) {
  return useIsTopToastHost('screen') && <ToastView position="bottom" bottomOffset={bottomOffset} />;
}

function FocusedToastHost(props: ScreenToastHostProps) {
  return useIsFocused() && <BottomToastHost {...props} />;
}

/** Keeps toasts off a screen's title and first fields. Inactive outside the navigator. */
export function ScreenToastHost(props: ScreenToastHostProps) {
  return useContext(NavigationContext) && <FocusedToastHost {...props} />;
}
