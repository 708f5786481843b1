import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { AssistantFigure } from '../design/AssistantFigure';
import { IconTile } from '../design/IconTile';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import { useAvailableHeight } from '../design/useAvailableHeight';
import type { PaywallReason } from '../navigation/routes';

const EXPLANATIONS: Record<PaywallReason, string> = {
  draft: 'You’ve used your free draft.',
  suggestion: `You’ve used your ${LIMITS.freeSuggestionCount} free suggestions.`,
  chat: `You’ve used your ${LIMITS.freeQuestionCount} free questions.`,
  plan: 'The plan draft comes with a subscription.',
  upgrade: 'Quibble has more to say.',
};

const BENEFITS = [
  'Unlimited drafts and perspectives',
  'Unlimited questions to your board',
  'A plan draft you can share',
];

const MIN_REGULAR_HEIGHT = 620;
const MIN_HEIGHT_FOR_FIGURE = 740;

interface PaywallIntroProps {
  reason: PaywallReason;
}

export function PaywallIntro({ reason }: PaywallIntroProps) {
  const availableHeight = useAvailableHeight();
  const isCompact = availableHeight < MIN_REGULAR_HEIGHT;
  const textVariant = isCompact ? 'small' : 'body';
  return (
    <>
      <View style={styles.heading}>
        {availableHeight >= MIN_HEIGHT_FOR_FIGURE && <AssistantFigure size={124} />}
        <Text role="heading" variant={isCompact ? 'title' : 'heading'} align="center">
          Keep the argument going
        </Text>
        <Text variant={textVariant} color="textMuted" align="center">
          {EXPLANATIONS[reason]}
        </Text>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <IconTile icon="check" tone="accent" size={isCompact ? 22 : 26} isRound />
            <Text variant={textVariant} style={styles.benefitText}>
              {benefit}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  benefits: {
    maxWidth: '100%',
    alignSelf: 'center',
    gap: 10,
    marginTop: spacing.sm,
    padding: spacing.sm,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flexShrink: 1 },
});
