import BottomSheet, { type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { timings } from './motion';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, screenPadding, spacing } from './tokens';
import { useBottomInset } from './useBottomInset';
import { useHasLargeText } from './useHasLargeText';
import { useIsTablet } from './useIsTablet';
import { useSheetExit } from './useSheetExit';

export interface SheetHandle {
  /**
   * Slides the sheet out, then calls `onClosed`, or else the sheet's `onClose`. A sheet that is
   * still mounted after that call slides back in. One that unmounts before it calls neither.
   */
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

/** Set by `Sheet`, which gives the sheet a window layer of its own. */
interface WindowLayerProps {
  isInModal?: boolean;
  /** Unmounted during the exit, so that a new toast starts in the layer where it will stay. */
  toastHost?: ReactNode;
}

// The library slides a transparent full-height layer. Flexbox sizes and positions the visible
// panel inside it, so the panel follows its content and the keyboard with no measuring.
const snapPoints = ['100%'];
const panActivationOffset: [number, number] = [-12, 12];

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
  toastHost,
}: RouteSheetProps & WindowLayerProps) {
  const styles = useStyles();
  const { bottomSheetRef, isClosing, startClosing, handleAnimate } = useSheetExit(onClose);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const hasLargeText = useHasLargeText();
  const isCentered = useIsTablet() || placement === 'center';

  useImperativeHandle(ref, () => ({ close: startClosing }));
  const dismissSheet = () => startClosing();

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
    <>
      <BottomSheet
        ref={bottomSheetRef}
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
        onAnimate={handleAnimate}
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
              {!hasLargeText && leading}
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
                style={hasLargeText && styles.topCloseButton}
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
      {!isClosing && toastHost}
    </>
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
    topCloseButton: { alignSelf: 'flex-start' },
    footer: {
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingHorizontal: screenPadding,
      paddingBottom: screenPadding,
    },
  })
);
