import type { IconName } from '../../design/Icon';
import type { Card } from '../../records/types';
import { useAppDispatch } from '../../state/hooks';
import { addCard, type AddCardOptions } from '../placement/addCard';
import { setEditorState } from '../tools/editorSlice';
import { LabeledButton } from './LabeledButton';
import { ScrollingPanel } from './ScrollingPanel';

interface ShapeOption {
  label: string;
  icon: IconName;
  fields: AddCardOptions['fields'] & Pick<Card, 'shapeType'>;
}

const SHAPES: ShapeOption[] = [
  { label: 'Rectangle', icon: 'rectangle-outline', fields: { shapeType: 'rect' } },
  { label: 'Ellipse', icon: 'ellipse-outline', fields: { shapeType: 'ellipse' } },
  { label: 'Arrow', icon: 'arrow-right-bold-outline', fields: { shapeType: 'arrow', h: 90 } },
];

interface ShapePaletteProps {
  boardId: string;
}

export function ShapePalette({ boardId }: ShapePaletteProps) {
  const dispatch = useAppDispatch();

  /** A shape needs no label, so it is selected for resizing instead of being opened. */
  function addShape({ fields }: ShapeOption) {
    const cardId = dispatch(addCard(boardId, { kind: 'shape', fields }));
    if (cardId)
      dispatch(setEditorState({ boardId, selection: { cardIds: [cardId], strokeIds: [] } }));
  }

  return (
    <ScrollingPanel label="Shapes">
      {SHAPES.map(shape => (
        <LabeledButton
          key={shape.label}
          icon={shape.icon}
          label={shape.label}
          onPress={() => addShape(shape)}
        />
      ))}
    </ScrollingPanel>
  );
}
