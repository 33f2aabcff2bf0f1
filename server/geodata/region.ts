import type { Point } from '@balise/contract/travel';

/** The canton, with France from Bellegarde to Thonon and Vaud as far as Rolle. */
export const REGION = { south: 46, west: 5.75, north: 46.5, east: 6.5 };

export const REGION_NAME = `the Geneva region (${REGION.south}–${REGION.north} N, ${REGION.west}–${REGION.east} E)`;

export function isInRegion({ lat, lng }: Point): boolean {
  return lat > REGION.south && lat < REGION.north && lng > REGION.west && lng < REGION.east;
}
