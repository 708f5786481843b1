import type { Reaction } from './types';

export interface ReactionCount {
  emoji: string;
  count: number;
  isOwn: boolean;
}

/** Ordered by emoji, so that a chip does not move when its count changes. */
export function countReactions(
  reactions: readonly Pick<Reaction, 'emoji' | 'userId'>[],
  currentUserId?: string
): ReactionCount[] {
  const counts = new Map<string, ReactionCount>();
  for (const { emoji, userId } of reactions) {
    const { count = 0, isOwn = false } = counts.get(emoji) ?? {};
    counts.set(emoji, { emoji, count: count + 1, isOwn: isOwn || userId === currentUserId });
  }
  return [...counts.values()].sort((first, second) => (first.emoji < second.emoji ? -1 : 1));
}
