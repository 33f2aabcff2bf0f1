import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { genevaClock, shiftDate } from '@balise/contract/geneva-time';
import * as z from 'zod';

export const BUILD_PREFIX = 'network-';
const MANIFEST = 'current.json';
const TIMETABLE_NOTICE_DAYS = 14;

const spanSchema = z.object({ firstDate: z.iso.date(), lastDate: z.iso.date() });
export type TimetableSpan = z.infer<typeof spanSchema>;

/** Names the build that is in service, and the files that it came from. */
const networkSchema = z.object({
  build: z.string(),
  roads: z.object({ source: z.string() }),
  timetable: spanSchema.extend({ source: z.string() }).optional(),
});
export type Network = z.infer<typeof networkSchema>;

// A build keeps its clipped inputs, so that either can be replaced alone.
export const roadsFile = (buildDir: string) => path.join(buildDir, 'roads.osm');
export const feedFolder = (buildDir: string) => path.join(buildDir, 'feeds', 'region');

export async function readNetwork(geodataDir: string): Promise<Network | undefined> {
  try {
    return networkSchema.parse(JSON.parse(await readFile(path.join(geodataDir, MANIFEST), 'utf8')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}

export function timetableState(network: Network | undefined, now: number) {
  const lastDate = network?.timetable?.lastDate;
  const today = genevaClock(now).date;
  if (!lastDate) return 'none';
  if (lastDate < today) return 'ended';
  return lastDate < shiftDate(today, TIMETABLE_NOTICE_DAYS) ? 'ending' : 'ok';
}

/** Swaps in one rename. The build before it stays, since a server may still be reading it. */
export async function putInService(geodataDir: string, network: Network): Promise<void> {
  const kept = [network.build, (await readNetwork(geodataDir))?.build];
  for (const name of await readdir(geodataDir)) {
    if (new RegExp(`^${BUILD_PREFIX}\\d+$`).test(name) && !kept.includes(name)) {
      await rm(path.join(geodataDir, name), { recursive: true });
    }
  }
  const draft = path.join(geodataDir, network.build, MANIFEST);
  await writeFile(draft, JSON.stringify(network, null, 2), { flush: true });
  await rename(draft, path.join(geodataDir, MANIFEST));
}
