import { UnavailableBoardState } from '../boards/UnavailableBoardState';
import { ErrorState } from '../design/ErrorState';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useIsOnline, useOpenBoard } from '../sync/hooks';
import { BoardSkeleton } from '../workspace/BoardSkeleton';
import { BoardWorkspace } from '../workspace/BoardWorkspace';

export function BoardScreen({ route: { params } }: ScreenProps<'Board'>) {
  const { status, retry } = useOpenBoard(params.boardId);
  const isOnline = useIsOnline();
  if (status === 'loading') return <BoardSkeleton />;
  if (status === 'ready') return <BoardWorkspace key={params.boardId} params={params} />;
  return (
    <Screen title="Board" hasGrid>
      {status === 'unavailable' ? (
        <UnavailableBoardState />
      ) : (
        <ErrorState
          title="This board didn’t open"
          message={
            isOnline
              ? 'Your work is safe. Try again in a moment.'
              : 'It isn’t on this device yet. Connect to the internet to open it.'
          }
          isOffline={!isOnline}
          onRetry={retry}
        />
      )}
    </Screen>
  );
}
