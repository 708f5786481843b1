/** Runs asynchronous tasks one at a time, in the order they were added. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The caller handles a failure through `result`; later tasks run regardless.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
