import { getCardCategory } from '../records/lookups';
import { getRecord, listRecords } from '../records/recordTable';
import type { BoardRecords } from '../records/types';
import { sendRequest } from './connectivity';
import { getLocalVersion } from './incomingChanges';
import { persistSyncState } from './persistence';
import { getBoardRuntime, getLoadedBoard, getTimestamp, type SyncSession } from './syncSession';
import { summaryChanged, syncStateChanged, type BoardSummary } from './syncSlice';

const MINIATURE_CARD_COUNT = 40;
const MINIATURE_STROKE_COUNT = 10;
const MINIATURE_POINT_COUNT = 12;

function buildMiniature(records: BoardRecords): BoardSummary['miniature'] {
  const cards = listRecords(records.cards).slice(0, MINIATURE_CARD_COUNT);
  const cardIds = new Set(cards.map(card => card.id));
  return {
    cards: cards.map(card => {
      const { id, kind, x, y, w, h } = card;
      return { id, kind, x, y, w, h, color: getCardCategory(records, card)?.color ?? null };
    }),
    connections: listRecords(records.connections)
      .filter(({ fromCardId, toCardId }) => cardIds.has(fromCardId) && cardIds.has(toCardId))
      .map(({ fromCardId, toCardId }) => ({ fromCardId, toCardId })),
    strokes: listRecords(records.strokes)
      .slice(0, MINIATURE_STROKE_COUNT)
      .map(({ points, color }) => {
        const step = Math.ceil(points.length / MINIATURE_POINT_COUNT);
        const samples = points.filter((_point, index) => index % step === 0);
        return { color, points: samples.map(({ x, y }) => [x, y]) };
      }),
  };
}

/** Lets the list show unsent changes. The server's summary replaces it once they are sent. */
export function updateLocalSummary(session: SyncSession, boardId: string): void {
  const state = getLoadedBoard(session, boardId);
  const role = state && getRecord(state.visible.records.members, session.userId)?.role;
  if (!state || !role) {
    return;
  }
  const { records } = state.visible;
  const summary: BoardSummary = {
    id: boardId,
    title: records.board.title,
    ownerId: records.board.ownerId,
    role,
    revision: state.revision,
    updatedAt: getTimestamp(session),
    updatedBy: session.userId,
    members: listRecords(records.members),
    miniature: buildMiniature(records),
  };
  session.dispatch(summaryChanged({ id: boardId, value: summary }));
  void persistSyncState(session);
}

function mergeSummaries(
  session: SyncSession,
  previousSummaries: Readonly<Record<string, BoardSummary>>,
  fetchedSummaries: readonly BoardSummary[]
): Record<string, BoardSummary> {
  const summaries = { ...session.getState().sync.summaries };
  for (const fetched of fetchedSummaries) {
    const local = summaries[fetched.id];
    const isLocalNewer =
      local !== previousSummaries[fetched.id] ||
      (session.outbox.getEntries(fetched.id).size > 0 &&
        (local !== undefined || session.outbox.getFirstEntry(fetched.id)?.kind === 'deleteBoard'));
    // An unchanged summary keeps its identity, so that it is neither rendered nor stored again.
    if (!isLocalNewer && JSON.stringify(local) !== JSON.stringify(fetched)) {
      summaries[fetched.id] = fetched;
    }
  }
  return summaries;
}

/** Fetches the list, and marks the boards whose copy on this device is behind it. Never rejects. */
export async function fetchBoardList(session: SyncSession): Promise<boolean> {
  session.isBoardListStale = false;
  const previousSummaries = session.getState().sync.summaries;
  try {
    const { epoch, boards } = await sendRequest(session, () => session.transport.listBoards());
    const summaries = mergeSummaries(session, previousSummaries, boards);
    session.dispatch(syncStateChanged({ summaries, boardListStatus: 'ready' }));
    const revisions = new Map(boards.map(board => [board.id, board.revision]));
    for (const boardId of Object.keys(summaries)) {
      const version = await getLocalVersion(session, boardId);
      // An unlisted board may be newer than the list, so only its own 404 removes it.
      const isCurrent =
        version?.epoch === epoch && version.revision >= (revisions.get(boardId) ?? Infinity);
      getBoardRuntime(session, boardId).needsFetch ||= !isCurrent;
    }
    await persistSyncState(session);
    return true;
  } catch {
    session.isBoardListStale = true;
    if (session.getState().sync.boardListStatus === 'loading') {
      session.dispatch(syncStateChanged({ boardListStatus: 'error' }));
    }
    session.retryTimer.scheduleRetry();
    return false;
  }
}
