import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

interface PanelProps {
  children: ReactNode;
  /** Pads free content. Otherwise the children are rows, with a divider between each two. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function Panel({ children, isPadded, style }: PanelProps) {
  const styles = useStyles();
  if (isPadded) {
    return <View style={[styles.panel, styles.padded, style]}>{children}</View>;
  }
  return (
    <View style={[styles.panel, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface PanelItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One row's part of a panel, for virtualized lists, whose rows have no common parent. */
export function PanelItem({ children, isFirst, isLast, style }: PanelItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const frame = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    overflow: 'hidden',
  } as const;
  return StyleSheet.create({
    panel: { ...frame, borderRadius: radii.large },
    padded: { padding: spacing.lg, gap: spacing.md },
    divider: { height: 1, backgroundColor: colors.border },
    item: { ...frame, borderTopWidth: 0 },
    firstItem: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.large,
      borderTopRightRadius: radii.large,
    },
    lastItem: { borderBottomLeftRadius: radii.large, borderBottomRightRadius: radii.large },
  });
});
