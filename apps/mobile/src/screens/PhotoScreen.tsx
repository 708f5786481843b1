import { EmptyState } from '../design/EmptyState';
import { IconButton } from '../design/IconButton';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { PhotoViewer } from '../photos/PhotoViewer';
import { selectCard } from '../records/selectors';
import { useAppSelector } from '../state/hooks';

export function PhotoScreen({ navigation, route }: ScreenProps<'Photo'>) {
  const { boardId, cardId } = route.params;
  const card = useAppSelector(state => selectCard(state, boardId, cardId));

  if (!card?.photoKey) {
    return (
      <Screen title="Photo" leading="close">
        <EmptyState isPlain title="No photo here" message="It was deleted from the board." />
      </Screen>
    );
  }
  const title = card.title || 'Photo';
  return (
    <Screen
      title={title}
      leading="close"
      isScrollable={false}
      actions={
        <IconButton
          icon="card-text-outline"
          label="Details and comments"
          onPress={() => navigation.replace('IdeaCard', { boardId, cardId })}
        />
      }
    >
      <PhotoViewer key={card.photoKey} photo={{ boardId, key: card.photoKey }} label={title} />
    </Screen>
  );
}
