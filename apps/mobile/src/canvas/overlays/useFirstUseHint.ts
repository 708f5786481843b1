import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { usePreference, type Preference } from '../../state/preferences';
import type { CanvasSession } from '../CanvasSession';
import { useCanvasView } from '../useCanvasSession';
import { Hint } from './Hint';

const HINT_DURATION_MS = 9000;

/** Each is shown once, in this order, when an element of `targetKind` is on screen. */
const HINTS = [
  { id: 'addHandle', targetKind: 'addHandle', message: 'Tap + on a card to add a connected idea.' },
  { id: 'perspective', targetKind: 'card', message: 'Open a card and let Quibble challenge it.' },
  { id: 'lasso', targetKind: 'card', message: 'Hold, then drag, to select several things.' },
];

const SEEN_HINT_IDS: Preference<string[]> = { key: 'seenCanvasHintIds', defaultValue: [] };

/** Whether a hint may still appear above the toolbar. */
export function useHasUnseenHint(): boolean {
  const [seenIds] = usePreference(SEEN_HINT_IDS);
  return HINTS.some(({ id }) => !seenIds.includes(id));
}

interface FirstUseHintProps {
  session: CanvasSession;
}

export function FirstUseHint({ session }: FirstUseHintProps) {
  const [seenIds, setSeenIds] = usePreference(SEEN_HINT_IDS);
  const elements = useCanvasView(session, 'elements');
  const hasUsedPerspective = session.layout.records.suggestions.size > 0;
  const hint = HINTS.find(
    ({ id, targetKind }) =>
      !seenIds.includes(id) &&
      !(id === 'perspective' && hasUsedPerspective) &&
      elements.some(({ target }) => target.kind === targetKind)
  );
  // A hint could cover a suggestion's buttons.
  const hasSuggestionButtons = elements.some(({ target }) => target.kind === 'acceptButton');
  const visibleHintId = useIsFocused() && !hasSuggestionButtons ? hint?.id : undefined;

  function markSeen(hintId: string) {
    setSeenIds([...seenIds, hintId]);
  }

  const expireHint = useEffectEvent(markSeen);
  useEffect(() => {
    if (!visibleHintId) return undefined;
    const timer = setTimeout(() => expireHint(visibleHintId), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visibleHintId]);

  if (!hint || !visibleHintId) return null;
  return (
    <Hint message={hint.message} action={{ label: 'Got it', onPress: () => markSeen(hint.id) }} />
  );
}
