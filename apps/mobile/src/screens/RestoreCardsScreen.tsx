import { Button } from '../design/Button';
import { RouteSheet } from '../design/RouteSheet';
import { Text } from '../design/Text';
import { showToast } from '../design/toast';
import { ellipsizeText, formatCount } from '../design/unicode';
import { useSheet } from '../design/useSheet';
import type { ScreenProps } from '../navigation/routes';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { useAppDispatch } from '../state/hooks';
import { restoreCards } from '../sync/boardCommands';

const QUOTED_TITLE_LENGTH = 60;

function getMessage(title: string, cardCount: number): string {
  const name = title ? `“${ellipsizeText(title, QUOTED_TITLE_LENGTH)}”` : 'an untitled card';
  return cardCount === 1
    ? `Someone deleted ${name} while you were changing it. Restore it and your changes come back too.`
    : `Someone deleted ${name} and ${formatCount(cardCount - 1, 'other card')} while you were changing them. Restore them and your changes come back too.`;
}

export function RestoreCardsScreen({ route }: ScreenProps<'RestoreCards'>) {
  const { boardId, cardIds, title } = route.params;
  const dispatch = useAppDispatch();
  const closeRoute = useCloseRoute();
  const { sheetRef, closeSheet } = useSheet();

  async function handleRestore() {
    closeSheet();
    if (!(await dispatch(restoreCards(boardId, cardIds)))) {
      showToast({ message: 'That couldn’t be restored.', isError: true });
    }
  }

  return (
    <RouteSheet
      ref={sheetRef}
      title={cardIds.length === 1 ? 'That card was deleted' : 'Those cards were deleted'}
      onClose={closeRoute}
      footer={
        <>
          <Button label="Restore" onPress={handleRestore} />
          <Button label="Leave deleted" variant="secondary" onPress={() => closeSheet()} />
        </>
      }
    >
      <Text color="textMuted">{getMessage(title, cardIds.length)}</Text>
    </RouteSheet>
  );
}
