import type { Tone } from '../design/color';
import type { IconName } from '../design/Icon';
import { getRecord } from '../records/recordTable';
import type { BoardRecords, Card } from '../records/types';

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
