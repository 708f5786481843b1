import { StyleSheet, View } from 'react-native';

import { BUILT_IN_PERSPECTIVES } from '../assistant/builtInPerspectives';
import { ColorDot } from '../design/ColorDot';
import { IconTile } from '../design/IconTile';
import { Icon } from '../design/Icon';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { createThemedStyles, useTheme } from '../design/theme';
import { minTouchTarget, radii, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useHasLargeText } from '../design/useHasLargeText';
import { getCardTitle } from '../records/labels';
import type { ClusterCoverage } from './perspectiveCoverage';

const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;

interface ClusterCoveragePanelProps extends ClusterCoverage {
  color?: string;
  /** Absent when the user cannot ask the assistant. */
  onAsk?: (cardId: string, perspectiveId: string) => void;
}

export function ClusterCoveragePanel({
  cluster,
  perspectiveIds,
  color,
  onAsk,
}: ClusterCoveragePanelProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const perspectiveStyle = [styles.perspective, hasLargeText && styles.halfWidth];
  const title = getCardTitle(cluster);
  const coveredCount = BUILT_IN_PERSPECTIVES.filter(({ id }) => perspectiveIds.has(id)).length;

  return (
    <Panel isPadded style={styles.panel}>
      <View style={styles.header}>
        <ColorDot color={color ?? colors.text} />
        <Text role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {coveredCount} of {BUILT_IN_PERSPECTIVES.length}
        </Text>
      </View>
      <View style={styles.perspectives}>
        {BUILT_IN_PERSPECTIVES.map(({ id, name, icon, tint }) => {
          const isCovered = perspectiveIds.has(id);
          const content = (
            <>
              {isCovered ? (
                <View>
                  <IconTile icon={icon} tint={tint} />
                  <View style={styles.checkMark}>
                    <Icon name="check" size={12} color="onAccent" />
                  </View>
                </View>
              ) : (
                <View style={styles.uncoveredTile}>
                  <Icon name={icon} color="textMuted" />
                </View>
              )}
              <Text
                variant="captionMedium"
                color={isCovered ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={hasLargeText ? undefined : MAX_FOUR_COLUMN_FONT_SCALE}
              >
                {name}
              </Text>
            </>
          );
          return !isCovered && onAsk ? (
            <Touchable
              key={id}
              aria-label={`Ask ${name} about ${title}`}
              style={perspectiveStyle}
              onPress={() => onAsk(cluster.id, id)}
            >
              {content}
            </Touchable>
          ) : (
            <View
              key={id}
              accessible
              role="img"
              aria-label={`${name} ${isCovered ? 'has seen' : 'has not seen'} ${title}`}
              style={perspectiveStyle}
            >
              {content}
            </View>
          );
        })}
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: { marginBottom: spacing.md, paddingBottom: spacing.md },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
    perspectives: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.md,
      marginHorizontal: -spacing.sm,
    },
    perspective: { width: '25%', alignItems: 'center', gap: 6 },
    halfWidth: { width: '50%' },
    uncoveredTile: {
      width: minTouchTarget,
      height: minTouchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.large,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.connection,
    },
    checkMark: {
      position: 'absolute',
      top: -5,
      right: -5,
      padding: 2,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.accent,
    },
  })
);
