import { metersBetween } from '@balise/contract/distance';
import type { Point } from '@balise/contract/travel';

import { type OsmElement, readOsm } from './read-osm';
import { writeOsm } from './write-osm';

// A longer straight link could cross a river or a railway. Valhalla connects such a stop itself.
const MAX_LINK_METERS = 60;
// About 400 m, well above MAX_LINK_METERS plus half the length of a typical street segment.
const GRID_CELL_DEGREES = 0.005;
// Keeps a new node off the segment's endpoints, where it would create an edge of zero length.
const ENDPOINT_MARGIN = 0.001;
// Footways are excluded: near a stop, one is often a platform that connects to nothing.
const STREET_CLASS =
  /^(primary|secondary|tertiary|unclassified|residential|living_street|pedestrian)$/;
const NO_FOOT_ACCESS = /^(no|private|use_sidepath)$/;

type OsmNode = Extract<OsmElement, { type: 'node' }>;
type OsmWay = Extract<OsmElement, { type: 'way' }>;

interface StopLink {
  stop: Point;
  street: OsmWay;
  streetPoint: Point;
  /** A fractional index in `street.refs`: 2.5 is halfway between refs[2] and refs[3]. */
  refIndex: number;
  meters: number;
}

function isWalkableStreet({ tags = {} }: OsmWay): boolean {
  return (
    STREET_CLASS.test(tags.highway ?? '') &&
    !NO_FOOT_ACCESS.test(tags.foot ?? tags.access ?? '') &&
    tags.area !== 'yes' &&
    tags.tunnel !== 'yes'
  );
}

function getCellKey({ lat, lng }: Point, rowOffset = 0, columnOffset = 0): string {
  const row = Math.floor(lat / GRID_CELL_DEGREES) + rowOffset;
  const column = Math.floor(lng / GRID_CELL_DEGREES) + columnOffset;
  return `${row},${column}`;
}

/** Maps each grid cell to the stops in it and in its eight neighbours. */
function indexStops(stops: Point[]): Map<string, Point[]> {
  const stopsByCell = new Map<string, Point[]>();
  for (const stop of stops) {
    for (const rowOffset of [-1, 0, 1]) {
      for (const columnOffset of [-1, 0, 1]) {
        const key = getCellKey(stop, rowOffset, columnOffset);
        stopsByCell.set(key, [...(stopsByCell.get(key) ?? []), stop]);
      }
    }
  }
  return stopsByCell;
}

function projectOntoSegment(stop: Point, start: Point, end: Point) {
  const squaredLength = metersBetween(start, end) ** 2;
  // From the law of cosines.
  const unclamped =
    0.5 + (metersBetween(stop, start) ** 2 - metersBetween(stop, end) ** 2) / (2 * squaredLength);
  const fraction = Math.min(1 - ENDPOINT_MARGIN, Math.max(ENDPOINT_MARGIN, unclamped));
  const point = {
    lat: start.lat + fraction * (end.lat - start.lat),
    lng: start.lng + fraction * (end.lng - start.lng),
  };
  return { fraction, point };
}

function findStopLinks(stops: Point[], streets: OsmWay[], nodes: Map<number, OsmNode>): StopLink[] {
  const stopsByCell = indexStops(stops);
  const shortestLinks = new Map<Point, StopLink>();
  for (const street of streets) {
    const points = street.refs
      .flatMap((ref) => nodes.get(ref) ?? [])
      .map(({ lat, lon }) => ({ lat, lng: lon }));
    for (const [index, start] of points.entries()) {
      const end = points[index + 1];
      if (!end) break;
      const nearbyStops = [start, end].flatMap((point) => stopsByCell.get(getCellKey(point)) ?? []);
      for (const stop of new Set(nearbyStops)) {
        const { fraction, point } = projectOntoSegment(stop, start, end);
        const meters = metersBetween(stop, point);
        if (meters < (shortestLinks.get(stop)?.meters ?? MAX_LINK_METERS)) {
          shortestLinks.set(stop, {
            stop,
            street,
            streetPoint: point,
            refIndex: index + fraction,
            meters,
          });
        }
      }
    }
  }
  return [...shortestLinks.values()];
}

/**
 * Copies `inputFile` to `outputFile`, adding a footway from each stop to its nearest street.
 * Valhalla connects a stop only to junctions, so a walk would otherwise detour through one.
 */
export async function linkStops(
  inputFile: string,
  stops: Point[],
  outputFile: string
): Promise<void> {
  const nodes = new Map<number, OsmNode>();
  const ways: OsmWay[] = [];
  const relations: OsmElement[] = [];
  let maxId = 0;
  await readOsm(inputFile, (element) => {
    maxId = Math.max(maxId, element.id);
    if (element.type === 'node') nodes.set(element.id, element);
    else if (element.type === 'way') ways.push(element);
    else relations.push(element);
  });

  function addNode({ lat, lng }: Point): number {
    maxId += 1;
    nodes.set(maxId, { type: 'node', id: maxId, lat, lon: lng });
    return maxId;
  }

  const links = findStopLinks(stops, ways.filter(isWalkableStreet), nodes);
  // In descending order, so that an insertion does not shift the remaining indexes.
  links.sort((left, right) => right.refIndex - left.refIndex);
  for (const { stop, street, streetPoint, refIndex } of links) {
    const junctionId = addNode(streetPoint);
    const stopId = addNode(stop);
    street.refs.splice(Math.ceil(refIndex), 0, junctionId);
    ways.push({
      type: 'way',
      id: stopId,
      refs: [junctionId, stopId],
      tags: { highway: 'footway' },
    });
  }
  await writeOsm(outputFile, [...nodes.values(), ...ways, ...relations]);
}
