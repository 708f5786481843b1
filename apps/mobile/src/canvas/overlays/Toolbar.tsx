import { useWindowDimensions } from 'react-native';

import type { IconName } from '../../design/Icon';
import { IconButton } from '../../design/IconButton';
import { showToast } from '../../design/toast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { buildBoardUpdate } from '../../records/operations/boardOperations';
import { selectBoard } from '../../records/selectors';
import type { Card } from '../../records/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { applyEdit } from '../../sync/edits';
import { addCard } from '../placement/addCard';
import {
  resetEditorState,
  selectEditorState,
  setEditorState,
  type Tool,
} from '../tools/editorSlice';
import { ScrollingPanel } from './ScrollingPanel';

const CARD_BUTTONS: { kind: Card['kind']; label: string; icon: IconName }[] = [
  { kind: 'idea', label: 'Add idea', icon: 'lightbulb-outline' },
  { kind: 'sticky', label: 'Add sticky note', icon: 'sticker-outline' },
  { kind: 'checklist', label: 'Add checklist', icon: 'checkbox-outline' },
];

const TOOL_BUTTONS: { tool: Tool; label: string; icon: IconName }[] = [
  { tool: 'shape', label: 'Add shape', icon: 'shape-outline' },
  { tool: 'pen', label: 'Pen', icon: 'draw' },
  { tool: 'connect', label: 'Connect', icon: 'vector-polyline' },
];

/** At 320 pt the edge would fall between two buttons; the gap cuts one, which shows that it scrolls. */
const MIN_UNSPACED_WIDTH = 340;
const NARROW_GAP = 3;

interface ToolbarProps {
  boardId: string;
  onAddPhoto: () => void;
}

export function Toolbar({ boardId, onAddPhoto }: ToolbarProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const currentTool = useAppSelector(state => selectEditorState(state, boardId).tool);
  const isGravityOn = useAppSelector(state => selectBoard(state, boardId)?.gravityOn ?? false);
  const activeTool = currentTool === 'eraser' ? 'pen' : currentTool;

  function addTextCard(kind: Card['kind']) {
    dispatch(resetEditorState(boardId));
    const cardId = dispatch(addCard(boardId, { kind }));
    if (cardId) navigation.navigate('IdeaCard', { boardId, cardId, isNew: true });
  }

  function addPhoto() {
    dispatch(resetEditorState(boardId));
    onAddPhoto();
  }

  function toggleTool(tool: Tool) {
    dispatch(setEditorState({ boardId, tool: tool === activeTool ? 'select' : tool }));
  }

  function toggleGravity() {
    dispatch(applyEdit(boardId, [buildBoardUpdate(boardId, { gravityOn: !isGravityOn })]));
    showToast({
      message: isGravityOn
        ? 'Gravity is off. Cards stay where you put them.'
        : 'Gravity is on. Cards drift to their clusters.',
    });
  }

  return (
    <ScrollingPanel label="Tools" gap={width < MIN_UNSPACED_WIDTH ? NARROW_GAP : 0}>
      {CARD_BUTTONS.map(({ kind, label, icon }) => (
        <IconButton key={kind} icon={icon} label={label} onPress={() => addTextCard(kind)} />
      ))}
      <IconButton icon="image-outline" label="Add photo" onPress={addPhoto} />
      {TOOL_BUTTONS.map(({ tool, label, icon }) => (
        <IconButton
          key={tool}
          icon={icon}
          label={label}
          variant={tool === activeTool ? 'tonal' : 'plain'}
          aria-expanded={tool === activeTool}
          onPress={() => toggleTool(tool)}
        />
      ))}
      <IconButton
        icon={isGravityOn ? 'magnet-on' : 'magnet'}
        label="Gravity"
        role="switch"
        aria-checked={isGravityOn}
        variant={isGravityOn ? 'tonal' : 'plain'}
        color={isGravityOn ? 'accent' : 'textMuted'}
        onPress={toggleGravity}
      />
    </ScrollingPanel>
  );
}
