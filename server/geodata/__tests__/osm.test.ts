import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { clipRoads } from '../osm/clip-roads';
import { linkStops } from '../osm/link-stops';
import { readOsm } from '../osm/read-osm';
import { writeOsm } from '../osm/write-osm';

const ROAD_LATITUDE = 46.2;

const tempDirectory = mkdtempSync(path.join(tmpdir(), 'balise-osm-'));
const inputFile = path.join(tempDirectory, 'input.osm');
const outputFile = path.join(tempDirectory, 'output.osm');
afterAll(() => rmSync(tempDirectory, { recursive: true }));

function writeInputRoad(highway, longitudes) {
  const nodes = longitudes.map((lon, index) => ({
    type: 'node',
    id: index + 1,
    lat: ROAD_LATITUDE,
    lon,
  }));
  return writeOsm(inputFile, [
    ...nodes,
    { type: 'way', id: 1, refs: nodes.map(({ id }) => id), tags: { highway } },
  ]);
}

/** Each way as `[highway, ...longitudes]`. */
async function readOutputWays() {
  const longitudes = new Map();
  const ways = [];
  await readOsm(outputFile, ({ type, id, lon, refs, tags }) => {
    if (type === 'node') longitudes.set(id, Number(lon.toFixed(5)));
    else ways.push([tags.highway, ...refs.map((ref) => longitudes.get(ref))]);
  });
  return ways;
}

test('clipRoads keeps the longest part of a road that leaves the region', async () => {
  await writeInputRoad('primary', [6.49, 6.6, 6.45, 6.4]);
  await clipRoads(inputFile, outputFile, () => {});
  expect(await readOutputWays()).toEqual([['primary', 6.45, 6.4]]);
});

test('linkStops connects each stop to the nearest point of the street, in order', async () => {
  await writeInputRoad('primary', [6.14, 6.143, 6.146]);
  const stops = [6.141, 6.144, 6.142].map((lng) => ({ lat: ROAD_LATITUDE + 0.0001, lng }));
  await linkStops(inputFile, stops, outputFile);
  expect(await readOutputWays()).toEqual([
    ['primary', 6.14, 6.141, 6.142, 6.143, 6.144, 6.146],
    ['footway', 6.144, 6.144],
    ['footway', 6.142, 6.142],
    ['footway', 6.141, 6.141],
  ]);
});

test.each([
  { road: 'a motorway', highway: 'motorway', offsetDegrees: 0.0001 },
  { road: 'a street 110 m away', highway: 'primary', offsetDegrees: 0.001 },
])('linkStops adds no footway to $road', async ({ highway, offsetDegrees }) => {
  await writeInputRoad(highway, [6.14, 6.143]);
  await linkStops(inputFile, [{ lat: ROAD_LATITUDE + offsetDegrees, lng: 6.141 }], outputFile);
  expect(await readOutputWays()).toEqual([[highway, 6.14, 6.143]]);
});
