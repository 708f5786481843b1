import { StyleSheet, View } from 'react-native';

import { Text } from '../../design/Text';
import { createThemedStyles } from '../../design/theme';
import { radii, spacing } from '../../design/tokens';

interface QuestionBubbleProps {
  text: string;
}

export function QuestionBubble({ text }: QuestionBubbleProps) {
  return (
    <View style={useStyles().bubble}>
      <Text color="onAccent" selectable>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '85%',
      alignSelf: 'flex-end',
      marginVertical: spacing.xs,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: 18,
      borderBottomRightRadius: radii.small,
      backgroundColor: colors.accent,
    },
  })
);
