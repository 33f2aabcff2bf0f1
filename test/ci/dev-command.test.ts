import { spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { stopProcess } from '../../dev/processes';
import { createScratchDatabase } from '../support/scratch-database';
import { waitUntil } from '../support/wait-until';

const BUNDLE_TIMEOUT_MS = 600_000;

let database;
let geodataDirectory;
let devProcess;
let appUrl;

async function readAppUrl(output) {
  for await (const line of createInterface({ input: output })) {
    const url = /^Open (\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('dev/start.ts exited without printing the app URL.');
}

beforeAll(async () => {
  // `npm ci` leaves no NativeWind cache.
  await rm('node_modules/react-native-css-interop/.cache', { recursive: true, force: true });
  database = await createScratchDatabase();
  geodataDirectory = await mkdtemp(path.join(tmpdir(), 'balise-geodata-'));
  devProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'development',
      DATABASE_URL: database.url,
      GEODATA_DIR: geodataDirectory,
    },
  });
  appUrl = await readAppUrl(devProcess.stdout);
  devProcess.stdout.resume();
});

afterAll(async () => {
  await stopProcess(devProcess);
  await database.drop();
  await rm(geodataDirectory, { recursive: true });
});

test(
  'the first page load after an install gets its bundle',
  async () => {
    const html = await (await fetch(appUrl)).text();
    const [, bundlePath] = /<script src="([^"]+)"/.exec(html);

    const response = await fetch(new URL(bundlePath, appUrl));
    await response.arrayBuffer();

    expect(response.status).toBe(200);
  },
  BUNDLE_TIMEOUT_MS
);

test('the app’s origin serves the simulated waits', async () => {
  const readings = await (await fetch(`${appUrl}/api/occupancy`)).json();

  expect(readings.map(({ departmentId }) => departmentId)).toContain('hug-adult');
});

test('SIGINT stops the bundler', async () => {
  devProcess.kill('SIGINT');

  await waitUntil(() => expect(fetch(appUrl)).rejects.toThrow('fetch failed'));
});
