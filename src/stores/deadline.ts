/** Rejects when the time is up, whether or not the task heeds its signal. */
export function withDeadline<T>(ms: number, task: (signal: AbortSignal) => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new Error('Timed out'));
      controller.abort();
    }, ms);
    void task(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
