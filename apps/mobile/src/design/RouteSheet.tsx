import BottomSheet, { type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { timings } from './motion';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { durationsMs, radii, screenPadding, spacing } from './tokens';
import { useBottomInset } from './useBottomInset';
import { useFontScale } from './useFontScale';
import { useIsTablet } from './useIsTablet';

export interface SheetHandle {
  /** Slides the sheet out, then calls `onClosed` in place of the sheet's `onClose`. */
  close: (onClosed?: () => void) => void;
}

export interface RouteSheetProps {
  /** The heading, and the accessible name of the dialog. */
  title: string;
  subtitle?: string;
  /** Artwork shown before the title, unless large text needs its room. */
  leading?: ReactNode;
  /** Replaces the visible title. The close button stays. */
  header?: ReactNode;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Tablets always centre a sheet. */
  placement?: 'bottom' | 'center';
  /** Pass `false` when the child is a `BottomSheetFlatList` with `sheetScrollableStyle`. */
  isScrollable?: boolean;
  /** Shows a tick on the close button, where a cross could be read as "discard". */
  isCloseConfirming?: boolean;
  onClose: () => void;
  children?: ReactNode;
  ref?: Ref<SheetHandle>;
}

// The library slides a transparent full-height layer. Flexbox sizes and positions the visible
// panel inside it, so the panel follows its content and the keyboard with no measuring.
const snapPoints = ['100%'];
const panActivationOffset: [number, number] = [-12, 12];
const maxFontScaleForArtwork = 1.5;

function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />;
}

/** A sheet that is the whole content of a transparent route. Inside a screen, use `Sheet`. */
export function RouteSheet({
  title,
  subtitle,
  leading,
  header,
  footer,
  placement = 'bottom',
  isScrollable = true,
  isCloseConfirming,
  onClose,
  children,
  ref,
  isInModal,
}: RouteSheetProps & { isInModal?: boolean }) {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const [phase, setPhase] = useState<'open' | 'closing' | 'closed'>('open');
  const onClosedRef = useRef<(() => void) | undefined>(undefined);
  const closeDurationMs = useReducedMotion() ? 0 : durationsMs.base;
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const hasRoomForArtwork = useFontScale() <= maxFontScaleForArtwork;
  const isCentered = useIsTablet() || placement === 'center';

  // The library reports no close when it is dismissed before its first layout, so a timer does.
  const finishClosing = useEffectEvent(() => {
    const onClosed = onClosedRef.current ?? onClose;
    onClosedRef.current = undefined;
    onClosed();
  });
  useEffect(() => {
    if (phase === 'closed') {
      // `onClose` left the sheet mounted, so it returns instead of blocking the screen unseen.
      sheetRef.current?.snapToIndex(0);
    }
    if (phase !== 'closing') {
      return;
    }
    const timer = setTimeout(() => {
      finishClosing();
      setPhase('closed');
    }, closeDurationMs);
    return () => clearTimeout(timer);
  }, [phase, closeDurationMs]);

  function startClosing(onClosed?: () => void) {
    onClosedRef.current ??= onClosed;
    Keyboard.dismiss();
    sheetRef.current?.close(timings.base);
    setPhase('closing');
  }

  useImperativeHandle(ref, () => ({ close: startClosing }));
  const dismissSheet = () => startClosing();
  const isClosing = phase === 'closing';

  // A `Modal` is already the dialog.
  const dialogProps: ViewProps = isInModal
    ? {}
    : { role: 'dialog', 'aria-modal': true, 'aria-label': title };
  const layerStyle = {
    justifyContent: isCentered ? 'center' : 'flex-end',
    paddingTop: insets.top + spacing.md,
    paddingBottom: bottomInset + spacing.md,
    paddingHorizontal: Math.max(insets.left, insets.right) + spacing.md,
  } as const;

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enableOverDrag={false}
      enablePanDownToClose
      activeOffsetY={panActivationOffset}
      detached
      animationConfigs={timings.slow}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={SheetBackdrop}
      onAnimate={(_fromIndex, toIndex) => toIndex === -1 && setPhase('closing')}
    >
      <View style={[styles.layer, layerStyle]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismissSheet}
        />
        <View
          {...dialogProps}
          testID={isClosing ? 'closing-sheet' : undefined}
          aria-hidden={isClosing}
          onAccessibilityEscape={dismissSheet}
          style={[styles.panel, isClosing && styles.closingPanel]}
        >
          <View style={[styles.header, subtitle !== undefined && styles.tallHeader]}>
            {hasRoomForArtwork && leading}
            <View style={styles.headerContent}>
              {header ?? (
                <Text role="heading" variant="title" numberOfLines={3}>
                  {title}
                </Text>
              )}
              {subtitle ? (
                <Text variant="small" color="textMuted" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon={isCloseConfirming ? 'check' : 'close'}
              label="Close"
              color={isCloseConfirming ? 'accent' : 'textMuted'}
              onPress={dismissSheet}
            />
          </View>
          {isScrollable ? (
            <SheetScrollView hasFooter={Boolean(footer)}>{children}</SheetScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    layer: { flex: 1, alignItems: 'center' },
    panel: {
      width: '100%',
      maxWidth: 520,
      flexShrink: 1,
      overflow: 'hidden',
      borderRadius: radii.sheet,
      borderWidth: isDark ? 1 : 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    closingPanel: { pointerEvents: 'none' },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.lg,
      paddingBottom: spacing.sm,
      paddingLeft: screenPadding,
      paddingRight: spacing.sm + 2,
    },
    tallHeader: { paddingBottom: spacing.lg },
    headerContent: { flex: 1, alignItems: 'flex-start' },
    footer: {
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingHorizontal: screenPadding,
      paddingBottom: screenPadding,
    },
  })
);
