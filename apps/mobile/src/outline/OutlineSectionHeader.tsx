import { StyleSheet, View } from 'react-native';

import { ColorDot } from '../design/ColorDot';
import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { useTheme } from '../design/theme';
import { minTouchTarget, spacing } from '../design/tokens';
import { getCardTitle } from '../records/labels';
import type { SectionRow } from './outlineRows';

interface OutlineSectionHeaderProps {
  row: SectionRow;
  onToggle: (key: string) => void;
  onOpenMenu: (cardId: string) => void;
}

export function OutlineSectionHeader({ row, onToggle, onOpenMenu }: OutlineSectionHeaderProps) {
  const { colors } = useTheme();
  const { cluster, isCollapsed } = row;
  const title = cluster ? getCardTitle(cluster) : 'Loose cards';
  return (
    <View style={styles.header}>
      <ColorDot color={row.color ?? (cluster ? colors.text : colors.connection)} />
      <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      {row.hasEntries && (
        <IconButton
          icon={isCollapsed ? 'chevron-right' : 'chevron-down'}
          label={`${isCollapsed ? 'Expand' : 'Collapse'} ${title}`}
          color="textMuted"
          aria-expanded={!isCollapsed}
          onPress={() => onToggle(row.key)}
        />
      )}
      {cluster && (
        <IconButton
          icon="dots-vertical"
          iconSize={18}
          label={`Actions for ${title}`}
          color="textMuted"
          onPress={() => onOpenMenu(cluster.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.sm, paddingVertical: spacing.xs },
});
