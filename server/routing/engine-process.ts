// Entry point of the child process that runs Valhalla, forked by `engine-client.ts`.
import type { Route } from '@balise/contract/travel';

import { type PlanRequest, planRoutes } from './plan';
import { openValhalla } from './valhalla';

export interface EngineJob {
  id: number;
  request: PlanRequest;
}

export type EngineMessage =
  'ready' | { id: number; routes?: (Route | null)[]; errorCode?: unknown };

const sendMessage = (message: EngineMessage) => process.send?.(message);

const findPath = openValhalla(process.argv[2] ?? '');

process.on('message', ({ id, request }: EngineJob) =>
  planRoutes(findPath, request).then(
    (routes) => sendMessage({ id, routes }),
    // `error.message` is not sent, because Valhalla's messages can contain coordinates.
    (error) => sendMessage({ id, errorCode: error.code ?? error.name })
  )
);
process.on('disconnect', () => process.exit());
sendMessage('ready');
