import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastProps,
} from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { presentToast, type ToastOptions } from './toast';
import { durationsMs, minTouchTarget, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

function Notice({ props, isVisible, hide }: ToastConfigParams<Partial<ToastOptions>>) {
  const styles = useStyles();
  const { message, isError, action } = props;
  if (message === undefined) {
    return null;
  }
  return (
    <View
      aria-hidden={!isVisible}
      role="status"
      style={[styles.toast, !isVisible && styles.hidden]}
    >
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

const slideAnimation = { type: 'timing', duration: durationsMs.base } as const;
const noAnimation = { type: 'timing', duration: 0 } as const;
const toastConfig: ToastConfig = { notice: params => <Notice {...params} /> };

/** Shows the current toast, also one that started in another host. */
export function ToastView(props: Pick<ToastProps, 'position' | 'topOffset' | 'bottomOffset'>) {
  const animationConfig = useReducedMotion() ? noAnimation : slideAnimation;
  useEffect(presentToast, []);
  return (
    <Toast
      type="notice"
      config={toastConfig}
      animationConfig={animationConfig}
      avoidKeyboard={false}
      {...props}
    />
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
    // The library leaves a hidden toast mounted and transparent, where it could cover a button.
    hidden: { pointerEvents: 'none' },
    message: { flexShrink: 1, paddingVertical: spacing.md },
    action: { minHeight: minTouchTarget, justifyContent: 'center', paddingLeft: spacing.md },
    actionLabel: { textDecorationLine: 'underline' },
  })
);
