import { StyleSheet, View } from 'react-native';

import { getMemberColor } from './color';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii } from './tokens';
import { getInitial } from './unicode';

interface AvatarProps {
  userId: string;
  name: string;
  size?: number;
}

/** Decorative: the name belongs in the text or label beside it. */
export function Avatar({ userId, name, size = 36 }: AvatarProps) {
  const styles = useStyles();
  const backgroundColor = getMemberColor(userId);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="smallStrong"
        color="onSwatch"
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.4), lineHeight: size }}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

interface AvatarStackProps {
  members: readonly { id: string; displayName: string }[];
  size?: number;
  maxCount?: number;
}

export function AvatarStack({ members, size = 22, maxCount = 3 }: AvatarStackProps) {
  const styles = useStyles();
  const visibleMembers = members.length > maxCount ? members.slice(0, maxCount - 1) : members;
  const hiddenCount = members.length - visibleMembers.length;
  return (
    <View aria-hidden style={styles.stack}>
      {visibleMembers.map(member => (
        <View key={member.id} style={styles.ring}>
          <Avatar userId={member.id} name={member.displayName} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.ring}>
          <View style={[styles.circle, styles.overflow, { minWidth: size, height: size }]}>
            <Text variant="captionMedium" color="textMuted" allowFontScaling={false}>
              +{hiddenCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const stackOverlap = 7;

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
    stack: { flexDirection: 'row', paddingLeft: stackOverlap },
    ring: {
      marginLeft: -stackOverlap,
      padding: 2,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
    overflow: { paddingHorizontal: 3, backgroundColor: colors.surfaceMuted },
  })
);
