import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { minTouchTarget, spacing } from './tokens';

export interface ScreenHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Replaces the default, `navigation.goBack()`. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, leading = 'back', onBack, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-left' : 'close'}
            label={leading === 'back' ? 'Back' : 'Close'}
            onPress={() => (onBack ? onBack() : navigation.goBack())}
          />
        )}
      </View>
      {title !== undefined && (
        <Text role="heading" variant="title" align="center" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: minTouchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
