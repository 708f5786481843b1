import { Pressable, StyleSheet, View } from 'react-native';

import { Avatar } from '../design/Avatar';
import { IconButton } from '../design/IconButton';
import { Row } from '../design/Row';
import { LiveText } from '../design/LiveText';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { useBottomInset } from '../design/useBottomInset';
import type { ChangedCard } from './changedCards';

interface ChangeStepperProps {
  change: ChangedCard;
  index: number;
  changeCount: number;
  onSelectIndex: (index: number) => void;
  onOpenCard: () => void;
  onClose: () => void;
}

/** A panel at the bottom of the canvas, which stays visible so that it can show each card. */
export function ChangeStepper({
  change,
  index,
  changeCount,
  onSelectIndex,
  onOpenCard,
  onClose,
}: ChangeStepperProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.layer, { paddingBottom: bottomInset + spacing.sm }]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <View role="dialog" aria-label="Since your last visit" style={styles.panel}>
        <Row
          title={change.title}
          subtitle={change.description}
          leading={<Avatar userId={change.userId} name={change.userName} />}
          hasChevron
          onPress={onOpenCard}
        />
        <View style={styles.controls}>
          <LiveText variant="smallMedium" color="textMuted" style={styles.position}>
            {`${index + 1} of ${changeCount}`}
          </LiveText>
          <IconButton
            icon="arrow-left"
            label="Previous change"
            disabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
          <IconButton
            icon="arrow-right"
            label="Next change"
            variant="tonal"
            disabled={index === changeCount - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
          <IconButton icon="close" label="Done" color="textMuted" onPress={onClose} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: spacing.xs },
    panel: {
      width: '100%',
      maxWidth: 520,
      overflow: 'hidden',
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.sm,
      paddingLeft: spacing.lg,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    position: { flex: 1 },
  })
);
