const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
}
