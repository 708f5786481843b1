import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../api/generated/limits';
import { IconButton } from '../../design/IconButton';
import { createThemedStyles } from '../../design/theme';
import { radii, readableWidth, screenPadding, spacing } from '../../design/tokens';

const STEP_COUNT = LIMITS.interviewQuestionCount + 1;

interface InterviewHeaderProps {
  stepIndex: number;
  /** Closes the interview on its first step, and goes back one step on the others. */
  onBack: () => void;
}

export function InterviewHeader({ stepIndex, onBack }: InterviewHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton
        icon={stepIndex === 0 ? 'close' : 'chevron-left'}
        label={stepIndex === 0 ? 'Close' : 'Back'}
        onPress={onBack}
      />
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${STEP_COUNT}`}
        style={styles.progress}
      >
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    header: {
      width: '100%',
      maxWidth: readableWidth,
      minHeight: 60,
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.sm,
      paddingRight: screenPadding,
    },
    progress: { flex: 1, flexDirection: 'row', gap: 6 },
    segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
    reached: { backgroundColor: colors.accent },
  })
);
