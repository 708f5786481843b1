import { StyleSheet, View } from 'react-native';

import { OFFLINE_NOTICE } from '../api/errorMessages';
import { useAddCard } from '../canvas/placement/useAddCard';
import { AssistantAvatar } from '../design/AssistantAvatar';
import { Button } from '../design/Button';
import { Icon, type IconName } from '../design/Icon';
import type { SheetHandle } from '../design/RouteSheet';
import { Text } from '../design/Text';
import { showToast } from '../design/toast';
import { minTouchTarget, radii, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useHasLargeText } from '../design/useHasLargeText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { isOpenQuestion } from '../records/lookups';
import { buildCardDelete, buildCardRestore } from '../records/operations/cardOperations';
import type { Card } from '../records/types';
import { useApplyEdit } from '../sync/useApplyEdit';
import { useIsOnline } from '../sync/hooks';

interface ActionProps {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function Action({ label, icon, isDestructive, ...props }: ActionProps) {
  const color = isDestructive ? 'danger' : 'textMuted';
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={label}
      feedback="highlight"
      style={[styles.action, hasLargeText && styles.halfWidth]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <Text variant="captionMedium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface CardActionsProps {
  boardId: string;
  card: Card;
  /** A blank new card is discarded when its sheet closes, so nothing can build on it yet. */
  isBlank: boolean;
  closeSheet: SheetHandle['close'];
}

export function CardActions({ boardId, card, isBlank, closeSheet }: CardActionsProps) {
  const navigation = useAppNavigation();
  const closeRoute = useCloseRoute();
  const applyEdit = useApplyEdit(boardId);
  const addCard = useAddCard(boardId);
  const isOnline = useIsOnline();
  const cardParams = { boardId, cardId: card.id };

  function addConnectedIdea({ isAnswer }: { isAnswer: boolean }) {
    const cardId = addCard({ kind: 'idea', parentCardId: card.id, isAnswer });
    if (cardId) {
      navigation.replace('IdeaCard', { boardId, cardId, isNew: true });
    }
  }

  function deleteCard() {
    closeRoute();
    applyEdit([buildCardDelete(card.id)]);
    showToast({
      message: 'Card deleted',
      action: { label: 'Undo', onPress: () => applyEdit([buildCardRestore(card.id)]) },
    });
  }

  return (
    <>
      {isOpenQuestion(card) && (
        <Button
          label="Answer"
          disabled={isBlank}
          icon="reply-outline"
          onPress={() => addConnectedIdea({ isAnswer: true })}
        />
      )}
      <Button
        variant={isOnline ? 'tonal' : 'muted'}
        label={isOnline ? 'Get a perspective' : OFFLINE_NOTICE}
        leading={<AssistantAvatar expression={isOnline ? 'sceptical' : 'asleep'} />}
        disabled={!isOnline || isBlank}
        style={!isOnline && styles.offline}
        onPress={() => navigation.replace('PerspectivePicker', cardParams)}
      />
      <View style={styles.actions}>
        <Action
          label="Add idea"
          disabled={isBlank}
          icon="plus-circle-outline"
          onPress={() => addConnectedIdea({ isAnswer: false })}
        />
        <Action
          label="Connect"
          disabled={isBlank}
          icon="vector-polyline"
          onPress={() =>
            closeSheet(() => navigation.popTo('Board', { boardId, connectFromCardId: card.id }))
          }
        />
        <Action
          label="History"
          icon="history"
          onPress={() => navigation.navigate('DecisionLog', cardParams)}
        />
        <Action
          label="Delete"
          icon="trash-can-outline"
          isDestructive
          onPress={() => closeSheet(deleteCard)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The disabled label explains itself, so it keeps its contrast.
  offline: { opacity: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -spacing.xs },
  halfWidth: { width: '50%' },
  action: {
    flexGrow: 1,
    minHeight: minTouchTarget,
    alignItems: 'center',
    gap: 3,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.medium,
  },
});
