import { buildCardUpdate } from '../../records/operations/cardOperations';
import { getRecord } from '../../records/recordTable';
import { selectBoardRecords, selectCanEdit } from '../../records/selectors';
import type { BoardRecords, Operation } from '../../records/types';
import { EMPTY_HISTORY } from '../../records/undoHistory';
import type { AppStore } from '../../state/store';
import { applyEdit } from '../../sync/edits';
import type { Point } from '../geometry';
import { listAffectedCardIds } from './affectedCards';
import { computeLayout } from './computeLayout';
import type { CardGeometry } from './PendingLayout';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/**
 * While the board's `gravityOn` is set, lays out the groups that this device's edits disturb. The
 * result joins the undo step of the edit that caused it. Returns a function that stops the runner.
 */
export function startForceLayout(
  store: AppStore,
  boardId: string,
  geometry: CardGeometry
): () => void {
  const getHistory = () => store.getState().records[boardId]?.history ?? EMPTY_HISTORY;
  const getRecords = () => selectBoardRecords(store.getState(), boardId);
  let history = getHistory();
  const handledOperations = new WeakSet<Operation>(history.undoSteps.flat());
  let pendingOperations: Operation[] = [];
  let isCommitting = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function commitPositions(initialRecords: BoardRecords, positions: Map<string, Point>): void {
    const records = getRecords();
    pendingOperations = [];
    if (!records?.board.gravityOn || !selectCanEdit(store.getState(), boardId)) {
      return;
    }
    // A card that someone else has moved or deleted in the meantime is left alone.
    const operations = [...positions].flatMap(([id, position]) => {
      const [initialCard, card] = [initialRecords, records].map(({ cards }) =>
        getRecord(cards, id)
      );
      const isUnmoved = card && card.x === initialCard?.x && card.y === initialCard.y;
      return isUnmoved ? [buildCardUpdate(id, position)] : [];
    });
    if (operations.length > 0) {
      isCommitting = true;
      store.dispatch(applyEdit(boardId, operations, { undo: 'merge' }));
      isCommitting = false;
    }
  }

  function runTimeSlice(records: BoardRecords, steps: ReturnType<typeof computeLayout>): void {
    const deadline = Date.now() + TIME_SLICE_MS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) {
      step = steps.next();
    }
    if (step.done) {
      commitPositions(records, step.value);
    } else {
      timer = setTimeout(() => runTimeSlice(records, steps), 0);
    }
  }

  function startLayout(): void {
    const records = getRecords();
    if (records) {
      const cardIds = pendingOperations.flatMap(operation =>
        listAffectedCardIds(records, geometry, operation)
      );
      runTimeSlice(records, computeLayout(records, geometry, cardIds));
    }
  }

  const unsubscribe = store.subscribe(() => {
    if (history === getHistory()) {
      return;
    }
    history = getHistory();
    const newOperations = (history.undoSteps.at(-1) ?? []).filter(
      operation => !handledOperations.has(operation) && !operation.isUndo
    );
    newOperations.forEach(operation => handledOperations.add(operation));
    clearTimeout(timer);
    // An undo or a redo adds no new operation, and must leave the layout as it restores it.
    if (newOperations.length === 0 || isCommitting || !getRecords()?.board.gravityOn) {
      pendingOperations = [];
      return;
    }
    pendingOperations = pendingOperations.concat(newOperations);
    timer = setTimeout(startLayout, 0);
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
