import { type MapProps } from '@/services/map';

/** A dash and a gap, in points. */
export const DASHES = [7, 8];

/** The route if there is one, else the straight line from the start, else nothing. */
export function journeyLine({ destination, start, path = [] }: MapProps) {
  if (path.length > 1) return { line: path, isRoute: true };
  return { line: start ? [start, destination] : [], isRoute: false };
}
