import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import type { ToastOptions } from './toast';
import { minTouchTarget, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

/** Keeps toasts clear of headers, and of the keyboard and sheets at the bottom. */
const headerClearance = 72;

function Notice({ props, isVisible, hide }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const { message, isError, action } = props;
  return (
    <View aria-hidden={!isVisible} role="status" style={styles.toast}>
      {isError && <Icon name="alert-circle-outline" size={20} color="dangerMuted" />}
      <Text variant="smallMedium" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          aria-label={action.label}
          disabled={!isVisible}
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="smallStrong" color="accentMuted" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = { notice: params => <Notice {...params} /> };

/** Renders what `showToast` shows. Mounted once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = <Toast config={toastConfig} topOffset={insets.top + headerClearance} />;
  // iOS presents modal routes above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    toast: {
      maxWidth: 480,
      minHeight: minTouchTarget + spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.large,
      backgroundColor: colors.text,
      boxShadow: shadows.floating,
    },
    message: { flexShrink: 1, paddingVertical: spacing.md },
    action: { minHeight: minTouchTarget, justifyContent: 'center', paddingLeft: spacing.md },
    actionLabel: { textDecorationLine: 'underline' },
  })
);
