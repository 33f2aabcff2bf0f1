import path from 'node:path';

import type { Point } from '@balise/contract/travel';

import { readDecimal } from '../cells';
import { openTableFile, readTable } from '../table';

/** The distinct stop coordinates of a feed that `writeFeed` wrote. */
export async function readStopPoints(feedDirectory: string): Promise<Point[]> {
  const points = new Map<string, Point>();
  const table = await openTableFile(path.join(feedDirectory, 'stops.txt'));
  await readTable(table, ['stop_lat', 'stop_lon'], (row) => {
    const [lat, lng] = [readDecimal(row, 'stop_lat'), readDecimal(row, 'stop_lon')];
    points.set(`${lat},${lng}`, { lat, lng });
  });
  return [...points.values()];
}
