import { type Department, departmentSchema } from '@balise/contract/department';
import { type Occupancy, occupancySchema } from '@balise/contract/occupancy';
import * as z from 'zod';

import { type Context } from '../context';
import { createListener } from '../database/listener';
import { listDepartments } from '../departments/departments';
import { type App } from '../http/app';
import { createSnapshot } from '../http/snapshot';
import { startJob } from '../lib/job';
import { listLatestReadings } from '../occupancy/readings';

const POLL_MS = 1000;

/** The departments and their waits, as this instance last read them. */
export interface Board {
  departments: Department[];
  readings: Occupancy[];
  refresh(): Promise<void>;
}

/**
 * Serves the two lists that every phone polls from memory, so they cost no query and outlast a
 * database outage. NOTIFY refreshes them at once, and a poll catches what it misses.
 */
export async function serveBoard(app: App, context: Context): Promise<Board> {
  const { db, log, settings } = context;
  const departments = createSnapshot<Department>();
  const readings = createSnapshot<Occupancy>();
  const board: Board = { departments: [], readings: [], refresh: () => refreshing.run() };

  async function load(): Promise<void> {
    board.departments = await listDepartments(context);
    departments.store(board.departments);
    board.readings = await listLatestReadings(db);
    readings.store(board.readings);
  }

  await load();
  const refreshing = startJob({ name: 'board', log, everyMs: POLL_MS }, load);
  const listener = createListener(settings.DATABASE_URL, 'board_changed', refreshing.run);
  const listening = startJob({ name: 'listen', log, everyMs: POLL_MS }, listener.connect);
  app.addHook('onClose', async () => {
    await Promise.all([refreshing.stop(), listening.stop()]);
    await listener.close();
  });
  await listening.run();

  app.get(
    '/departments',
    { schema: { summary: 'List the departments', response: { 200: z.array(departmentSchema) } } },
    departments.serve
  );
  app.get(
    '/occupancy',
    { schema: { summary: 'List the latest waits', response: { 200: z.array(occupancySchema) } } },
    readings.serve
  );
  return board;
}
