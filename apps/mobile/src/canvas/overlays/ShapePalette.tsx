import type { IconName } from '../../design/Icon';
import { useAppNavigation } from '../../navigation/useAppNavigation';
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
  const navigation = useAppNavigation();

  /** The shape is selected as well as opened, so that it can be resized once its sheet closes. */
  function addShape({ fields }: ShapeOption) {
    const cardId = dispatch(addCard(boardId, { kind: 'shape', fields }));
    if (!cardId) return;
    dispatch(setEditorState({ boardId, selection: { cardIds: [cardId], strokeIds: [] } }));
    navigation.navigate('IdeaCard', { boardId, cardId, isNew: true });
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
