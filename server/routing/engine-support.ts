import { spawnSync } from 'node:child_process';

/** Tried in another process, so that a library that crashes on loading takes nothing with it. */
export function canLoadEngine(): boolean {
  const load = "require('@valhallajs/valhallajs')";
  return spawnSync(process.execPath, ['--eval', load], { cwd: __dirname }).status === 0;
}
