import { type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

const isRunning = (child: ChildProcess) => child.exitCode === null && child.signalCode === null;

/** Resolves once `child` responds at `url`, and rejects if it exits first. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<void> {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Process ${child.pid} exited before it served ${url}.`);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, 'exit');
}
