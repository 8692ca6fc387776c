/** Runs tasks one after another, so that none works on a stale value. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();

  return function inTurn<T>(task: () => Promise<T>): Promise<T> {
    // A failure belongs to its own caller and does not stop the next task.
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
