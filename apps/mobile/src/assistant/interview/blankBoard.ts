import { LIMITS } from '../../api/generated/limits';
import type { Schemas } from '../../api/types';
import { ellipsizeText } from '../../design/unicode';
import { buildCardCreate } from '../../records/operations/cardOperations';
import type { AppThunk } from '../../state/store';
import { createBoard } from '../../sync/boardCommands';

export const OPEN_BLANK_LABEL = 'Open blank with my sentence as a card';

/** Keeps everything that was typed: what the title cannot hold goes in the notes. */
export function createBoardFromSentence(
  sentence: string,
  answers: readonly Schemas['DraftAnswer'][]
): AppThunk<string> {
  return (dispatch, _getState, { generateId }) => {
    const singleLine = sentence.replace(/\s+/g, ' ');
    const title = ellipsizeText(singleLine, LIMITS.maxCardTitleLength);
    const paragraphs = answers
      .filter(({ answer }) => answer.trim() !== '')
      .map(({ question, answer }) => `${question}\n${answer}`);
    const notes = (title === singleLine ? paragraphs : [sentence, ...paragraphs]).join('\n\n');
    const card = buildCardCreate(generateId(), { kind: 'idea', x: 0, y: 0, title, notes });
    return dispatch(createBoard(ellipsizeText(singleLine, LIMITS.maxBoardTitleLength), [card]));
  };
}
