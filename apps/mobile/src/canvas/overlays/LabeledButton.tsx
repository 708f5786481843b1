import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../design/Icon';
import { Text } from '../../design/Text';
import { radii, spacing, type ColorName } from '../../design/tokens';
import { Touchable } from '../../design/Touchable';
import { barMaxFontScale } from '../../design/typography';

interface LabeledButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

/** An icon above its label, for a bar that replaces or accompanies the toolbar. */
export function LabeledButton({ icon, label, color = 'text', onPress }: LabeledButtonProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      feedback="highlight"
      style={styles.button}
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
      <Text
        variant="captionMedium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={barMaxFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.large,
  },
});
