import { StyleSheet, View } from 'react-native';

import type { FirstUseHint } from '../canvas/overlays/useFirstUseHint';
import { FadeIn } from '../design/FadeIn';
import { IconButton } from '../design/IconButton';
import { LiveText } from '../design/LiveText';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { barMaxFontScale } from '../design/typography';

interface AssistantHintProps {
  hint: FirstUseHint;
}

/** A speech bubble whose lower right corner points at the Ask button. */
export function AssistantHint({ hint }: AssistantHintProps) {
  const styles = useStyles();
  return (
    <FadeIn style={styles.bubble}>
      <View style={styles.message}>
        <LiveText
          role="status"
          variant="smallMedium"
          color="background"
          maxFontSizeMultiplier={barMaxFontScale}
        >
          {hint.message}
        </LiveText>
      </View>
      <IconButton
        icon="close"
        iconSize={20}
        label="Dismiss hint"
        color="background"
        onPress={hint.dismiss}
      />
    </FadeIn>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bubble: {
      maxWidth: 280,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      borderRadius: radii.sheet,
      borderBottomRightRadius: radii.small,
      backgroundColor: colors.text,
    },
    message: { flexShrink: 1, paddingVertical: spacing.xs },
  })
);
