import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(__dirname, '../..');

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'config', 'src/lib/palette.ts'];

/** Runs Expo's CLI with these settings alone, whatever the shell or a `.env` file holds. */
export async function runExpo(args, settings, cwd = ROOT) {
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

/** Generates both native projects in a temporary directory. It needs no phone SDK and no network. */
export async function runPrebuild(settings) {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'balise-prebuild-'));
  for (const input of INPUTS)
    cpSync(path.join(ROOT, input), path.join(projectDirectory, input), { recursive: true });
  symlinkSync(
    path.join(ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction'
  );
  await runExpo(['prebuild', '--no-install'], settings, projectDirectory);
  return {
    path: (file) => path.join(projectDirectory, file),
    read: (file) => readFileSync(path.join(projectDirectory, file), 'utf8'),
    remove: () => rmSync(projectDirectory, { recursive: true }),
  };
}
