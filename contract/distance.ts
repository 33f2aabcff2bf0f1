import type { Point } from './travel';

const METERS_PER_DEGREE = 111_195;

/** As the crow flies, on a flat map: within a thousandth across the region. */
export function metersBetween(a: Point, b: Point): number {
  const lngScale = Math.cos(((a.lat + b.lat) / 2) * (Math.PI / 180));
  return METERS_PER_DEGREE * Math.hypot(a.lat - b.lat, (a.lng - b.lng) * lngScale);
}
