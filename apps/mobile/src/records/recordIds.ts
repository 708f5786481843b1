import { v5 as uuidV5 } from 'uuid';

/** Derived as on the server, so that two people who connect the same cards make one record. */
export function getConnectionId(fromCardId: string, toCardId: string): string {
  return uuidV5(toCardId, fromCardId);
}

export function getReactionId(cardId: string, userId: string, emoji: string): string {
  return uuidV5(`${userId}:${emoji}`, cardId);
}
