import type { Tone } from '../design/color';
import type { IconName } from '../design/Icon';
import { getRecord } from './recordTable';
import type { BoardRecords, Card, CardStatus, Role } from './types';

export const CARD_KINDS: Record<Card['kind'], { icon: IconName; titlePlaceholder: string }> = {
  idea: { icon: 'lightbulb-outline', titlePlaceholder: 'What’s the idea?' },
  sticky: { icon: 'sticker-outline', titlePlaceholder: 'What’s the question?' },
  checklist: { icon: 'checkbox-marked-outline', titlePlaceholder: 'Name this list' },
  photo: { icon: 'image-outline', titlePlaceholder: 'Add a caption' },
  shape: { icon: 'shape-outline', titlePlaceholder: 'Add a label' },
  cluster: { icon: 'hub-outline', titlePlaceholder: 'Name this theme' },
};

export const CARD_STATUSES: Record<Card['status'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'neutral' },
  exploring: { label: 'Exploring', tone: 'warning' },
  decided: { label: 'Decided', tone: 'accent' },
  dropped: { label: 'Dropped', tone: 'danger' },
};

export const CARD_STATUS_OPTIONS = (Object.keys(CARD_STATUSES) as CardStatus[]).map(value => ({
  value,
  label: CARD_STATUSES[value].label,
}));

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  editor: 'Editor',
  viewer: 'Viewer',
};

/** Null for the default status, which a card does not show. */
export function getStatusBadge({ status }: Card): { label: string; tone: Tone } | null {
  return status === 'open' ? null : CARD_STATUSES[status];
}

export function getCardTitle(card: Card): string {
  return card.title.trim() || 'Untitled';
}

/** Records outlive the membership, and the account, of the person who made them. */
export function getMemberName(records: BoardRecords, userId: string | null): string {
  const member = userId === null ? undefined : getRecord(records.members, userId);
  return member?.displayName ?? 'Former member';
}

export function getAuthorName(
  records: BoardRecords,
  authorId: string | null,
  currentUserId: string | null
): string {
  return authorId === currentUserId ? 'You' : getMemberName(records, authorId);
}
