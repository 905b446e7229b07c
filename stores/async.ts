type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** The returned function runs its tasks one at a time, in order. A rejection stops no later task. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}

export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
