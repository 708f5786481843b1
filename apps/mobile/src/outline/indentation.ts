import { spacing } from '../design/tokens';

/** Deeper levels share this indentation, so that titles keep their room on a narrow phone. */
const MAX_INDENTED_DEPTH = 4;

export function getRowIndentation(depth: number): number {
  return spacing.lg * (1 + Math.min(depth, MAX_INDENTED_DEPTH));
}
