import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

interface ScrollEdgeProps {
  isVisible: boolean;
}

/** The line at which a scroll view cuts its content off, beside a header or a footer. */
export function ScrollEdge({ isVisible }: ScrollEdgeProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.edge, { backgroundColor: isVisible ? colors.border : colors.transparent }]}
    />
  );
}

const styles = StyleSheet.create({
  edge: { height: 1 },
});
