// The entry of the child process that holds Valhalla. `engine-client.ts` starts it.
import type { Route } from '@balise/contract/travel';

import { plan, type PlanRequest } from './plan';
import { openValhalla } from './valhalla';

export interface EngineJob {
  id: number;
  request: PlanRequest;
}

export type EngineMessage =
  'ready' | { id: number; routes?: (Route | null)[]; errorCode?: unknown };

const send = (message: EngineMessage) => process.send?.(message);

async function serve(buildDir = ''): Promise<void> {
  const findPath = await openValhalla(buildDir);
  process.on('message', ({ id, request }: EngineJob) =>
    plan(findPath, request).then(
      (routes) => send({ id, routes }),
      // The code alone, since the engine's messages may quote a position.
      (error) => send({ id, errorCode: error.code ?? error.name })
    )
  );
  send('ready');
}

process.on('disconnect', () => process.exit());
void serve(process.argv[2]);
