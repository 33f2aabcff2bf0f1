import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;

/** Retries `operation` until it stops throwing. Rejects with its last error after `TIMEOUT_MS`. */
export async function waitUntil<Result>(
  operation: () => Result | Promise<Result>,
  intervalMs = 50
): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (true) {
    try {
      return await operation();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(intervalMs);
    }
  }
}
