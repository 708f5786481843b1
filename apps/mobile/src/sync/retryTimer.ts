export interface RetryDelays {
  minRetryDelayMs: number;
  maxRetryDelayMs: number;
}

/** Exponential backoff with jitter, so that devices do not return to a restarted server at once. */
export class RetryTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private attemptCount = 0;
  private isStopped = false;

  constructor(
    private readonly delays: RetryDelays,
    private readonly onRetry: () => void
  ) {}

  scheduleRetry(): void {
    if (this.timer !== undefined || this.isStopped) {
      return;
    }
    const { minRetryDelayMs, maxRetryDelayMs } = this.delays;
    const delayMs = Math.min(maxRetryDelayMs, minRetryDelayMs * 2 ** this.attemptCount);
    this.attemptCount += 1;
    this.timer = setTimeout(
      () => {
        this.timer = undefined;
        this.onRetry();
      },
      delayMs * (0.5 + Math.random() / 2)
    );
  }

  /** Has no effect while a retry is scheduled, since something is still failing. */
  resetDelay(): void {
    if (this.timer === undefined) {
      this.attemptCount = 0;
    }
  }

  cancelRetry(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.attemptCount = 0;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
  }
}
