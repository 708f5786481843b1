import { countReactions } from '../../src/records/reactionCounts';

it('counts each emoji and marks those of the current user', () => {
  const reactions = [
    { emoji: '🤔', userId: 'editor' },
    { emoji: '🔥', userId: 'owner' },
    { emoji: '🔥', userId: 'editor' },
  ];

  expect(countReactions(reactions, 'owner')).toEqual([
    { emoji: '🔥', count: 2, isOwn: true },
    { emoji: '🤔', count: 1, isOwn: false },
  ]);
});
