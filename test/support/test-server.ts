import { randomBytes, randomUUID } from 'node:crypto';

import { withMigratedDatabase } from '../../server/database/migrate';
import { checkDepartments } from '../../server/departments/department-file';
import { saveDepartments } from '../../server/departments/departments';
import { generateKey, saveKey } from '../../server/hospital-keys/keys';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { createScratchDatabase } from './scratch-database';

/** A record of the departments file. */
export function aDepartment(fields = {}) {
  return {
    id: 'hug-adult',
    name: 'HUG Urgences adultes',
    kind: 'adult',
    lat: 46.1926,
    lng: 6.147,
    address: 'Rue Gabrielle-Perret-Gentil 4, 1205 Genève',
    phone: '+41223723311',
    openHours: '24h/24',
    acceptsAnnouncements: true,
    ...fields,
  };
}

const DEPARTMENTS = [
  aDepartment(),
  aDepartment({
    id: 'hug-paediatric',
    name: 'HUG Urgences pédiatriques',
    kind: 'paediatric',
    lat: 46.1905,
    lng: 6.149,
  }),
  aDepartment({ id: 'la-tour-adult', name: 'La Tour Urgences adultes', lat: 46.2289, lng: 6.0667 }),
];

/** The body of `POST /announcements`, from a new install. */
export function aNotice(fields = {}) {
  return {
    id: randomUUID(),
    installId: randomUUID(),
    departmentId: 'hug-adult',
    patientType: 'adult',
    firstName: 'Zoé',
    lastName: 'O’Brien-Müller',
    birthDate: '1990-02-15',
    phone: '+41791234567',
    note: '',
    etaMinutes: 20,
    travelMode: 'car',
    consentVersion: '1',
    ...fields,
  };
}

export const aSecret = () => randomBytes(24).toString('hex');

/** Calls the server at `url`. Every call resolves to `{status, headers, body}`. */
export function clientOf(url) {
  return async (method, path, { bearer, body, headers } = {}) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  };
}

/**
 * The real server, in this process, on a database and a port of its own. Other options than
 * `departments` are settings, named as in the environment.
 */
export async function startTestServer({ departments = DEPARTMENTS, ...overrides } = {}) {
  const database = await createScratchDatabase();
  const keys = {};
  const logLines = [];
  const instances = [];
  let clockShift = 0;
  const now = () => Date.now() + clockShift;

  const importDepartments = (records) =>
    withMigratedDatabase(database.url, async (db) => {
      await saveDepartments(db, checkDepartments(records));
      for (const { id } of records) await saveKey(db, id, (keys[id] = generateKey()));
    });

  async function startInstance(settings = {}) {
    const instance = await startServer(
      readSettings({
        DATABASE_URL: database.url,
        DATABASE_POOL_SIZE: 4,
        PORT: 0,
        GEODATA_DIR: `no-geodata-${randomUUID()}`,
        ...overrides,
        ...settings,
      }),
      { now, logStream: { write: (line) => logLines.push(line) } }
    );
    instances.push(instance);
    return { ...instance, call: clientOf(instance.url) };
  }

  await importDepartments(departments);
  const first = await startInstance();

  function hospital(departmentId) {
    const call = (method, path, body) =>
      first.call(method, `/hospital${path}`, { bearer: keys[departmentId], body });
    return {
      key: keys[departmentId],
      putOccupancy: (reading) => call('PUT', '/occupancy', reading),
      list: async () => (await call('GET', '/announcements')).body,
      received: (id) => call('POST', `/announcements/${id}/received`),
      arrived: (id) => call('POST', `/announcements/${id}/arrived`),
    };
  }

  return {
    ...first,
    databaseUrl: database.url,
    hospital,
    importDepartments,
    startInstance,
    stopFirstInstance: first.close,
    logLines,
    now,
    /** Moves the time of the server's rules, but not its `Date` header. */
    advanceClock: (ms) => (clockShift += ms),
    async close() {
      await Promise.all(instances.map((instance) => instance.close()));
      await database.drop();
    },
  };
}
