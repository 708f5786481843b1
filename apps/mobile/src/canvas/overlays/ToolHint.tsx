import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePreference } from '../../state/preferences';
import { countSelected, resetEditorState, selectEditorState } from '../tools/editorSlice';
import { PEN_SETTINGS } from '../tools/penSettings';
import { Hint, type HintProps } from './Hint';

const BRIEF_HINT_DURATION_MS = 4000;

interface ToolHintProps {
  boardId: string;
  selectedCount: number;
}

/** Gives its space back to the drawing after a moment. */
function BriefHint(props: HintProps) {
  const [isExpired, setIsExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsExpired(true), BRIEF_HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isExpired ? null : <Hint {...props} />;
}

/** Names the active tool, since the toolbar has icons only. */
export function ToolHint({ boardId, selectedCount }: ToolHintProps) {
  const dispatch = useAppDispatch();
  const { tool, selection } = useAppSelector(state => selectEditorState(state, boardId));
  const [pen] = usePreference(PEN_SETTINGS);

  switch (tool) {
    case 'select':
      return <Hint message={`${selectedCount} selected`} />;
    case 'shape':
      return <Hint message="Choose a shape" />;
    case 'connect':
      return (
        <Hint
          message={
            countSelected(selection) > 0
              ? 'Now tap the card to connect it to'
              : 'Tap two cards to connect them'
          }
          action={{ label: 'Cancel', onPress: () => dispatch(resetEditorState(boardId)) }}
        />
      );
    case 'pen':
    case 'eraser': {
      const [verb, thirdPersonVerb] = tool === 'pen' ? ['Draw', 'draws'] : ['Erase', 'erases'];
      const message = pen.isStylusOnly
        ? `Stylus ${thirdPersonVerb} · fingers move`
        : `${verb} with one finger · move with two`;
      return <BriefHint key={message} message={message} />;
    }
  }
}
