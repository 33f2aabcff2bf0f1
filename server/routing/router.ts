import path from 'node:path';

import { genevaClock } from '@balise/contract/geneva-time';
import * as z from 'zod';

import type { Context } from '../context';
import { type Network, readNetwork, timetableState } from '../geodata/network';
import { ProblemError } from '../http/problem';
import { startJob } from '../lib/job';
import { EngineClient, type EngineError } from './engine-client';
import type { PlanRequest } from './plan';

const POLL_MS = 1000;
// An engine that cannot load is not started again for every request.
const RESTART_PAUSE_MS = 2000;

export const routingHealthSchema = z.object({
  engine: z.enum(['ok', 'failing', 'no_data']),
  timetable: z.enum(['ok', 'ending', 'ended', 'none']),
  timetableLastDate: z.iso.date().optional(),
});
export type RoutingHealth = z.infer<typeof routingHealthSchema>;

/** Keeps an engine on the tiles in service: started at the first need, and again after a crash. */
export async function openRouter({
  settings,
  log,
  now,
}: Pick<Context, 'settings' | 'log' | 'now'>) {
  let network: Network | undefined;
  let engine: EngineClient | undefined;
  let failedAt: number | undefined;

  async function retireEngine(): Promise<void> {
    const retired = engine;
    engine = failedAt = undefined;
    await retired?.close();
  }

  const watching = startJob({ name: 'geodata', log, everyMs: POLL_MS }, async () => {
    const before = network;
    network = await readNetwork(settings.GEODATA_DIR);
    if (network?.build !== before?.build) await retireEngine();
  });
  await watching.run();

  function startEngine({ build }: Network): EngineClient {
    if (failedAt !== undefined && performance.now() - failedAt < RESTART_PAUSE_MS) {
      throw new ProblemError('unavailable', 'The routing engine is not running.', {
        'retry-after': 2,
      });
    }
    const started = new EngineClient(path.join(settings.GEODATA_DIR, build));
    log.info({ enginePid: started.pid, build }, 'routing engine started');
    void started.ended.then((cause) => {
      if (engine !== started) return;
      log.error({ cause }, 'routing engine ended');
      engine = undefined;
      failedAt = performance.now();
    });
    return started;
  }

  // Outside its dates the engine would guess from the day of the week, holidays included.
  function checkTimetable({ timetable }: Network, departAt: number): void {
    if (!timetable) throw new ProblemError('unavailable', 'No timetable has been imported.');
    const { firstDate, lastDate } = timetable;
    const { date } = genevaClock(departAt);
    if (date < firstDate || date > lastDate) {
      throw new ProblemError('unavailable', `The timetable runs from ${firstDate} to ${lastDate}.`);
    }
  }

  return {
    async plan(request: PlanRequest) {
      if (!network) await watching.run();
      if (!network) throw new ProblemError('unavailable', 'No roads have been imported.');
      if (request.mode === 'transit') checkTimetable(network, request.departAt);
      engine ??= startEngine(network);
      const routes = await engine.plan(request).catch(({ message }: EngineError) => {
        log.warn(message);
        throw new ProblemError('unavailable', message, { 'retry-after': 2 });
      });
      failedAt = undefined;
      return routes;
    },

    health(): RoutingHealth {
      const running = failedAt === undefined ? 'ok' : 'failing';
      return {
        engine: network ? running : 'no_data',
        timetable: timetableState(network, now()),
        timetableLastDate: network?.timetable?.lastDate,
      };
    },

    async close(): Promise<void> {
      await watching.stop();
      await retireEngine();
    },
  };
}
