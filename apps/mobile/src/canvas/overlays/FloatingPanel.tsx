import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../design/theme';
import { radii, spacing } from '../../design/tokens';

export const PANEL_HEIGHT = 56;

/** A row of controls that floats above the canvas. */
export function FloatingPanel({ style, ...props }: ViewProps) {
  return <View style={[useStyles().panel, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    panel: {
      minHeight: PANEL_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
  })
);
