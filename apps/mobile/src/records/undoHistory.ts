import { isUndoable } from './inverseOperations';
import type { Operation } from './types';

const MAX_STEP_COUNT = 200;

/** The operations of one gesture, in the order they were applied. */
export type UndoStep = readonly Operation[];

export interface UndoHistory {
  undoSteps: readonly UndoStep[];
  redoSteps: readonly UndoStep[];
}

/** `step` starts an undo step, and `merge` extends the latest one. */
export type UndoMode = 'step' | 'merge';

export const EMPTY_HISTORY: UndoHistory = { undoSteps: [], redoSteps: [] };

function pushStep(steps: readonly UndoStep[], step: UndoStep): readonly UndoStep[] {
  return step.length > 0 ? [...steps, step].slice(-MAX_STEP_COUNT) : steps;
}

export function recordEdit(
  history: UndoHistory,
  operations: readonly Operation[],
  mode: UndoMode
): UndoHistory {
  const step = operations.filter(isUndoable);
  if (step.length === 0) {
    return history;
  }
  const { undoSteps } = history;
  const latestStep = mode === 'merge' ? undoSteps.at(-1) : undefined;
  return {
    undoSteps: latestStep
      ? pushStep(undoSteps.slice(0, -1), [...latestStep, ...step])
      : pushStep(undoSteps, step),
    redoSteps: [],
  };
}

export function recordUndo({ undoSteps, redoSteps }: UndoHistory, inverse: UndoStep): UndoHistory {
  return { undoSteps: undoSteps.slice(0, -1), redoSteps: pushStep(redoSteps, inverse) };
}

export function recordRedo({ undoSteps, redoSteps }: UndoHistory, inverse: UndoStep): UndoHistory {
  return { undoSteps: pushStep(undoSteps, inverse), redoSteps: redoSteps.slice(0, -1) };
}

/** Removes the operations that match `predicate`, and the steps that this leaves empty. */
export function removeOperations(
  history: UndoHistory,
  predicate: (operation: Operation) => boolean
): UndoHistory {
  const filterSteps = (steps: readonly UndoStep[]) =>
    steps
      .map(step => step.filter(operation => !predicate(operation)))
      .filter(step => step.length > 0);
  return { undoSteps: filterSteps(history.undoSteps), redoSteps: filterSteps(history.redoSteps) };
}
