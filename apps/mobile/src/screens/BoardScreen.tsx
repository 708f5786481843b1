import { UnavailableBoardState } from '../boards/UnavailableBoardState';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useOpenBoard } from '../sync/hooks';
import { BoardSkeleton } from '../workspace/BoardSkeleton';
import { BoardWorkspace } from '../workspace/BoardWorkspace';

export function BoardScreen({ route: { params } }: ScreenProps<'Board'>) {
  const { status, retry } = useOpenBoard(params.boardId);
  if (status === 'loading') return <BoardSkeleton />;
  if (status === 'ready') return <BoardWorkspace key={params.boardId} params={params} />;
  return (
    <Screen title="Board" hasGrid>
      <UnavailableBoardState status={status} onRetry={retry} />
    </Screen>
  );
}
