import { StyleSheet, View } from 'react-native';

import type { PlanDraft } from '../../api/assistantApi';
import { FadeIn } from '../../design/FadeIn';
import { Panel } from '../../design/Panel';
import { Skeleton } from '../../design/Skeleton';
import { LiveText } from '../../design/LiveText';
import { Text } from '../../design/Text';
import { createThemedStyles } from '../../design/theme';
import { formatDayAndTime } from '../../design/time';
import { radii, spacing } from '../../design/tokens';
import { formatCount } from '../../design/unicode';
import { formatCoverage } from '../messages';

const BULLET_PATTERN = /^[•*-] /;

function ListItem({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.listItem}>
      <Text aria-hidden>•</Text>
      <Text selectable style={styles.listItemText}>
        {text}
      </Text>
    </View>
  );
}

function SectionText({ text }: { text: string }) {
  const lines = text.split('\n');
  return lines.every(line => BULLET_PATTERN.test(line)) ? (
    lines.map((line, index) => <ListItem key={index} text={line.replace(BULLET_PATTERN, '')} />)
  ) : (
    <Text selectable>{text}</Text>
  );
}

interface PlanDocumentProps {
  plan: PlanDraft;
}

export function PlanDocument({ plan }: PlanDocumentProps) {
  const styles = useStyles();
  const coverage = formatCoverage(plan);
  return (
    // Focusable, so that a hardware keyboard can scroll it.
    <FadeIn tabIndex={0} style={styles.frame}>
      <Panel isPadded style={styles.page}>
        <View style={styles.section}>
          <Text role="heading" variant="heading" selectable>
            {plan.title || 'Untitled'}
          </Text>
          <Text variant="caption" color="textMuted">
            From {formatCount(plan.readCardCount, 'card')} · {formatDayAndTime(plan.generatedAt)}
            {coverage && `\n${coverage}`}
          </Text>
        </View>
        {plan.sections.map((section, index) => (
          <View key={index} style={styles.section}>
            <Text role="heading" variant="subtitle" selectable>
              {section.heading}
            </Text>
            <SectionText text={section.text} />
          </View>
        ))}
        <View style={[styles.section, styles.gaps]}>
          <Text role="heading" variant="subtitle">
            Open gaps
          </Text>
          {plan.gaps.length === 0 && <Text>None found in the cards that were read.</Text>}
          {plan.gaps.map(gap => (
            <ListItem key={gap} text={gap} />
          ))}
        </View>
      </Panel>
    </FadeIn>
  );
}

interface PlanSkeletonProps {
  caption?: string;
}

export function PlanSkeleton({ caption }: PlanSkeletonProps) {
  const styles = useStyles();
  return (
    <Panel isPadded style={styles.page}>
      {caption === undefined ? (
        <Skeleton width="55%" height={28} />
      ) : (
        <LiveText variant="assistant" color="textMuted">
          {caption}
        </LiveText>
      )}
      {[0, 1, 2].map(key => (
        <View key={key} style={styles.skeletonSection}>
          <Skeleton width="35%" height={18} />
          <Skeleton height={14} />
          <Skeleton width="70%" height={14} />
        </View>
      ))}
      <Skeleton height={96} radius={radii.medium} />
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: { flexGrow: 1 },
    page: { flexGrow: 1, gap: spacing.lg, padding: 20 },
    section: { gap: spacing.xs },
    skeletonSection: { gap: spacing.sm },
    listItem: { flexDirection: 'row', gap: 6 },
    listItemText: { flex: 1, minWidth: 0 },
    gaps: { padding: 14, borderRadius: radii.medium, backgroundColor: colors.warningMuted },
  })
);
