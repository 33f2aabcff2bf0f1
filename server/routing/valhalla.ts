// Loads the native addon: outside the engine's child process, import only its types.
import type { Point } from '@balise/contract/travel';
import { decode } from '@googlemaps/polyline-codec';
import { Actor } from '@valhallajs/valhallajs';

import { valhallaConfig } from './valhalla-config';

const SHAPE_PRECISION = 6;
// Too far apart, unconnected, no road nearby, no stop near the destination, and no path found.
const NO_ROUTE_CODES = new Set([154, 170, 171, 440, 441, 442, 443]);

interface TransitStop {
  name: string;
  lat: number;
  lon: number;
  departure_date_time?: string;
  arrival_date_time?: string;
}

export interface Maneuver {
  type: number;
  /** In seconds. */
  time: number;
  /** In kilometres. */
  length: number;
  begin_shape_index: number;
  end_shape_index: number;
  travel_type: string;
  street_names?: string[];
  begin_street_names?: string[];
  roundabout_exit_count?: number;
  sign?: { exit_toward_elements?: { text: string }[] };
  transit_info?: { short_name?: string; headsign?: string; transit_stops: TransitStop[] };
}

export interface Path {
  maneuvers: Maneuver[];
  shape: Point[];
}

/** Options of Valhalla's `route` action. */
interface RouteOptions {
  costing: string;
  costing_options?: object;
  date_time?: object;
}

/** Resolves to null if there is no route. */
export type FindPath = (from: Point, to: Point, options: RouteOptions) => Promise<Path | null>;

export function openValhalla(buildDir: string): FindPath {
  const actor = new Actor(valhallaConfig(buildDir));
  return async (from, to, options) => {
    try {
      const { trip } = await actor.route({
        locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng })),
        directions_type: 'maneuvers',
        ...options,
      });
      const [{ maneuvers, shape }] = trip.legs;
      return {
        maneuvers,
        shape: decode(shape, SHAPE_PRECISION).map(([lat, lng]) => ({ lat, lng })),
      };
    } catch (error) {
      if (NO_ROUTE_CODES.has((error as { code: number }).code)) return null;
      throw error;
    }
  };
}
