import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useAppDispatch } from '../../state/hooks';
import { usePreference } from '../../state/preferences';
import type { CanvasSession } from '../CanvasSession';
import type { HitTarget } from '../gestures/hitTest';
import { markHintSeen, SEEN_HINT_IDS, type HintId } from '../tools/seenHints';

const HINT_DURATION_MS = 9000;
const MIN_LASSO_CARD_COUNT = 3;

interface HintDefinition {
  id: HintId;
  message: string;
  isRelevant(session: CanvasSession): boolean;
}

function countElements(session: CanvasSession, kind: HitTarget['kind']): number {
  return session.getView().elements.filter(({ target }) => target.kind === kind).length;
}

/** In order of priority. */
const HINTS: HintDefinition[] = [
  {
    id: 'addHandle',
    message: 'Tap + on a card to add a connected idea.',
    isRelevant: session => countElements(session, 'addHandle') > 0,
  },
  {
    id: 'perspective',
    message: 'Open a card and let me challenge it.',
    isRelevant: session =>
      session.layout.records.suggestions.size === 0 && countElements(session, 'card') > 0,
  },
  {
    id: 'lasso',
    message: 'Hold, then drag, to select several cards.',
    isRelevant: session => countElements(session, 'card') >= MIN_LASSO_CARD_COUNT,
  },
];

function findHint(session: CanvasSession, seenIds: readonly HintId[]): HintDefinition | undefined {
  const hint = HINTS.find(({ id, isRelevant }) => !seenIds.includes(id) && isRelevant(session));
  // A suggestion that waits for an answer has the user's attention.
  return hint && countElements(session, 'acceptButton') === 0 ? hint : undefined;
}

export interface FirstUseHint {
  message: string;
  dismiss: () => void;
}

/** Each hint shows once. After one ends, the next waits until the user returns to the canvas. */
export function useFirstUseHint(session: CanvasSession, isEnabled: boolean): FirstUseHint | null {
  const dispatch = useAppDispatch();
  const [seenIds] = usePreference(SEEN_HINT_IDS);
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(false);
  if (isPaused && !isFocused) setIsPaused(false);
  const hint = useSyncExternalStore(session.subscribeToView, () =>
    isEnabled && isFocused && !isPaused ? findHint(session, seenIds) : undefined
  );

  function markSeen({ id }: HintDefinition) {
    dispatch(markHintSeen(id));
    setIsPaused(true);
  }

  const expireHint = useEffectEvent(markSeen);
  useEffect(() => {
    if (!hint) return undefined;
    const timer = setTimeout(() => expireHint(hint), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hint]);

  return hint ? { message: hint.message, dismiss: () => markSeen(hint) } : null;
}
