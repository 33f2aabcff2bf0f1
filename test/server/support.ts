import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { aDepartment, aNotice, aSecret, clientOf, startTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

export const AWKWARD_NOTE = 'Fièvre ~39° |^~\\& toux\nAllergique 🥜';

export const SUMMARY = {
  level: 2,
  ageBand: 'adult',
  complaintCode: 'belly-pain',
  complaint: 'Mal au ventre',
  reasons: ['Ventre dur & tendu', 'Vomissements'],
  painScore: 8,
  duration: 'Depuis hier',
  feverC: 39.2,
  assessedAt: '2027-01-07T10:00:00Z',
  contentVersion: '2027.1',
};

export const READING = { waitMinutes: 45, patientsWaiting: 12, level: 'moderate' };

const cleanups = [];
afterEach(async () => {
  while (cleanups.length > 0) await cleanups.pop()();
});

export const afterTest = (cleanup) => cleanups.push(cleanup);

export function scratchFolder() {
  const folder = mkdtempSync(`${tmpdir()}/balise-`);
  afterTest(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** A test server that sweeps and retries quickly, and closes after the test. */
export async function serverWith(options = {}) {
  const server = await startTestServer({
    SWEEP_SECONDS: 0.1,
    INTAKE_RETRY_SECONDS: 0.001,
    ...options,
  });
  afterTest(server.close);
  return server;
}

/** A test server whose one department sends its notices to a hospital stand-in. */
export async function linkedTo(startingHospital, { intake, ...settings } = {}) {
  const hospital = await startingHospital;
  const departments = [aDepartment({ intake: { ...hospital.intake, ...intake } })];
  const server = await serverWith({ departments, ...settings });
  afterTest(hospital.stop);
  return { hospital, server };
}

/** One notice and its secret. Each call may name another instance. */
export function phoneOf(server, fields = {}, address = undefined) {
  const body = aNotice(fields);
  const bearer = aSecret();
  const headers = address && { 'x-forwarded-for': address };
  const path = `/announcements/${body.id}`;
  return {
    body,
    bearer,
    send: (to = server) => to.call('POST', '/announcements', { bearer, headers, body }),
    cancel: (to = server) => to.call('POST', `${path}/cancel`, { bearer, headers }),
    delay: (etaMinutes) => server.call('PATCH', path, { bearer, body: { etaMinutes } }),
    status: async (to = server) => (await to.call('GET', path, { bearer })).body,
  };
}

export async function isAccepting(server, id = 'hug-adult') {
  const { body } = await server.call('GET', '/departments');
  return body.find((department) => department.id === id).acceptsAnnouncements;
}

export const problem = (status, code) => ({ status, body: { status, code } });

export const untilDelivery = (phone, delivery) =>
  waitUntil(async () => expect(await phone.status()).toMatchObject({ delivery }));

export const untilAccepting = (server, accepting) =>
  waitUntil(async () => expect(await isAccepting(server)).toBe(accepting));

/** `npm run server`, as a process of its own. */
export async function spawnServer(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...process.env, HOST: '', PORT: '0', GEODATA_DIR: 'no-geodata', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = (signal) => (child.kill(signal), exited);
  afterTest(() => kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  const url = await waitUntil(() => /listening at (http[^"]+)/.exec(output)[1]);
  return { call: clientOf(url), kill };
}

/** `npm run admin`. */
export function runAdmin(DATABASE_URL, ...args) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/admin.ts', ...args],
      { env: { ...process.env, DATABASE_URL } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr })
    );
  });
}
