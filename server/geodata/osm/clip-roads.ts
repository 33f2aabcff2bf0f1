import { isInRegion, REGION_NAME } from '../region';
import type { Report } from '../table';
import { type OsmElement, readOsm } from './read-osm';
import { writeOsm } from './write-osm';

const PROGRESS_ELEMENTS = 5_000_000;

const byId = (a: OsmElement, b: OsmElement) => a.id - b.id;

// Joining the parts of a road that leaves the region and comes back would invent a short cut.
function longestRun(refs: number[], isKept: (ref: number) => boolean): number[] {
  let longest: number[] = [];
  let run: number[] = [];
  for (const ref of refs) {
    if (isKept(ref)) run.push(ref);
    else run = [];
    if (run.length > longest.length) longest = run;
  }
  return longest;
}

async function readRoads(file: string, report: Report) {
  const regionNodes = new Set<number>();
  const roadNodes = new Set<number>();
  const ways = new Map<number, OsmElement>();
  const restrictions: OsmElement[] = [];
  let count = 0;
  await readOsm(file, (element) => {
    if (++count % PROGRESS_ELEMENTS === 0) report(`Roads: ${count / 1e6} million elements read`);
    if (element.type === 'node') {
      if (isInRegion({ lat: element.lat, lng: element.lon })) regionNodes.add(element.id);
    } else if (element.type === 'way' && element.tags?.highway) {
      const refs = longestRun(element.refs, (ref) => regionNodes.has(ref));
      if (refs.length < 2) return;
      ways.set(element.id, { ...element, refs });
      for (const ref of refs) roadNodes.add(ref);
    } else if (element.type === 'relation' && element.tags?.type === 'restriction') {
      const isWhole = element.members.every(({ type, ref }) =>
        (type === 'way' ? ways : roadNodes).has(ref)
      );
      if (isWhole) restrictions.push(element);
    }
  });
  return { roadNodes, ways: [...ways.values()].sort(byId), restrictions: restrictions.sort(byId) };
}

/** Writes to `target` the roads, paths and turn restrictions that `file` has in the region. */
export async function clipRoads(file: string, target: string, report: Report): Promise<void> {
  const { roadNodes, ways, restrictions } = await readRoads(file, report);
  if (ways.length === 0) throw new Error(`${file} has no road in ${REGION_NAME}.`);

  // A second reading, since most nodes are buildings' corners and are not worth holding.
  const nodes: OsmElement[] = [];
  await readOsm(file, (element) => {
    if (element.type === 'node' && roadNodes.delete(element.id)) nodes.push(element);
  });
  await writeOsm(target, [...nodes.sort(byId), ...ways, ...restrictions]);
  report(`Roads: ${ways.length} in the region`);
}
