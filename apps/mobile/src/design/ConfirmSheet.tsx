import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';
import type { SheetHandle } from './RouteSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { spacing } from './tokens';
import { useHasLargeText } from './useHasLargeText';
import { useIsShort } from './useIsShort';
import { useIsTablet } from './useIsTablet';
import { useSheet } from './useSheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  leading?: ReactNode;
  /** Stays beside the buttons, however long the message is. */
  error?: string | null;
  isDestructive?: boolean;
  /** When defined, the sheet stays on screen during `onConfirm`, to show progress and failure. */
  isLoading?: boolean;
  /** The caller closes the sheet. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
  ref?: Ref<SheetHandle>;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  error,
  isDestructive,
  isLoading,
  onConfirm,
  children,
  ref,
  ...sheetProps
}: ConfirmSheetProps) {
  const { sheetRef, closeSheet } = useSheet(ref);
  const isShort = useIsShort();
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeText();
  const hasButtonRow = isShort || (isTablet && !hasLargeText);
  const buttonStyle = hasButtonRow && styles.rowButton;
  return (
    <Sheet
      ref={sheetRef}
      {...sheetProps}
      footer={
        <>
          {error && <Banner tone="danger" message={error} />}
          <View style={[styles.actions, hasButtonRow && styles.buttonRow]}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              style={buttonStyle}
              onPress={() => (isLoading === undefined ? closeSheet(onConfirm) : onConfirm())}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              disabled={isLoading}
              style={buttonStyle}
              onPress={() => closeSheet()}
            />
          </View>
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1 },
});
