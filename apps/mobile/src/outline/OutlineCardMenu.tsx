import { OFFLINE_NOTICE } from '../api/errorMessages';
import type { IconName } from '../design/Icon';
import { MenuSheet, type MenuItem } from '../design/MenuSheet';
import { CARD_STATUS_OPTIONS, getCardTitle } from '../records/labels';
import type { Card, CardStatus } from '../records/types';
import { useIsOnline } from '../sync/hooks';
import type { OutlineActions } from './useOutlineActions';

const STATUS_ICONS: Record<CardStatus, IconName> = {
  open: 'circle-outline',
  exploring: 'compass-outline',
  decided: 'check',
  dropped: 'close',
};

interface OutlineCardMenuProps {
  card: Card;
  canEdit: boolean;
  actions: OutlineActions;
  onClose: () => void;
}

export function OutlineCardMenu({ card, canEdit, actions, onClose }: OutlineCardMenuProps) {
  const isOnline = useIsOnline();
  const readItems: MenuItem[] = [
    { label: 'Open', icon: 'card-text-outline', onPress: () => actions.openCard(card.id) },
    { label: 'Show on the board', icon: 'crosshairs', onPress: () => actions.showCard(card.id) },
  ];
  const editItems: MenuItem[] = [
    {
      label: 'Add a connected idea',
      icon: 'plus-circle-outline',
      onPress: () => actions.addIdea({ parentCardId: card.id }),
    },
    {
      label: 'Get a perspective',
      description: isOnline ? undefined : OFFLINE_NOTICE,
      icon: 'head-question-outline',
      disabled: !isOnline,
      onPress: () => actions.choosePerspective(card.id),
    },
    ...CARD_STATUS_OPTIONS.filter(({ value }) => value !== card.status).map(({ value, label }) => ({
      label: `Mark as ${label.toLowerCase()}`,
      icon: STATUS_ICONS[value],
      onPress: () => actions.setStatus(card.id, value),
    })),
  ];
  return (
    <MenuSheet
      isOpen
      title={getCardTitle(card)}
      items={canEdit ? [...readItems, ...editItems] : readItems}
      onClose={onClose}
    />
  );
}
