import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text, type TextProps } from './Text';

interface LiveTextProps extends TextProps {
  children: string;
}

/** Text that a screen reader speaks when it appears or changes. */
export function LiveText({ children, ...props }: LiveTextProps) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
    }
  }, [children]);

  return (
    <Text aria-live="polite" {...props}>
      {children}
    </Text>
  );
}
