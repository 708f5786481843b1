import { savePreference, selectPreference, type Preference } from '../../state/preferences';
import type { AppThunk } from '../../state/store';

export const HINT_IDS = ['addHandle', 'perspective', 'lasso'] as const;

export type HintId = (typeof HINT_IDS)[number];

export const SEEN_HINT_IDS: Preference<HintId[]> = { key: 'seenCanvasHintIds', defaultValue: [] };

/** Also called when the user does what the hint teaches. */
export function markHintSeen(hintId: HintId): AppThunk {
  return (dispatch, getState) => {
    const seenIds = selectPreference(getState(), SEEN_HINT_IDS);
    if (!seenIds.includes(hintId)) dispatch(savePreference(SEEN_HINT_IDS, [...seenIds, hintId]));
  };
}
