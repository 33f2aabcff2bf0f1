import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(__dirname, '../..');

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'config', 'src/lib/palette.ts'];

/** Runs Expo's CLI with these settings alone, whatever the shell or a `.env` file holds. */
export async function expo(args, settings, cwd = ROOT) {
  const { PATH, HOME } = process.env;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      cwd,
      env: {
        PATH,
        HOME,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
    }
  );
  return stdout;
}

/** Generates both native projects in a temporary folder. It needs no phone SDK and no network. */
export async function prebuild(settings) {
  const folder = mkdtempSync(path.join(tmpdir(), 'balise-prebuild-'));
  for (const input of INPUTS)
    cpSync(path.join(ROOT, input), path.join(folder, input), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install'], settings, folder);
  return {
    path: (file) => path.join(folder, file),
    read: (file) => readFileSync(path.join(folder, file), 'utf8'),
    remove: () => rmSync(folder, { recursive: true }),
  };
}
