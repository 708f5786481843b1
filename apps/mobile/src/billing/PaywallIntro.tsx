import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { AssistantFigure } from '../design/AssistantFigure';
import { IconTile } from '../design/IconTile';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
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

interface PaywallIntroProps {
  reason: PaywallReason;
}

export function PaywallIntro({ reason }: PaywallIntroProps) {
  const { height } = useWindowDimensions();
  return (
    <>
      <View style={styles.heading}>
        {height > 640 && <AssistantFigure size={124} />}
        <Text role="heading" variant="heading" align="center">
          Keep the argument going
        </Text>
        <Text color="textMuted" align="center">
          {EXPLANATIONS[reason]}
        </Text>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <IconTile icon="check" tone="accent" size={26} isRound />
            <Text style={styles.benefitText}>{benefit}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  benefits: { gap: 10, padding: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
