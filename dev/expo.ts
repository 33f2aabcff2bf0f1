import { spawn, type SpawnOptions } from 'node:child_process';

// Disables Expo's login, network access and browser launch.
const OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Spawns the Expo CLI. `cwd` defaults to the dev workspace. */
export function spawnExpo(
  args: string[],
  { env, ...options }: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {}
) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...OFFLINE_ENV, APP_ENV: 'development', ...env },
    ...options,
  });
}
