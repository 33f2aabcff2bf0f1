import { metersBetween } from '@balise/contract/distance';
import { type Point, type TravelMode } from '@balise/contract/travel';

import { type Travel } from '@/models/travel';

const DETOUR = 1.35;
const TOWN_KM = 10;

// `fixed` is the minutes spent parking, or walking to the stop and waiting there.
const PACE = {
  car: { townKmh: 25, beyondKmh: 70, fixed: 5 },
  transit: { townKmh: 16, beyondKmh: 50, fixed: 10 },
  walk: { townKmh: 4.5, beyondKmh: 4.5, fixed: 0 },
};

export function straightLine(from: Point, to: Point, mode: TravelMode): Travel {
  const meters = Math.round(metersBetween(from, to));
  const km = (meters / 1000) * DETOUR;
  const { townKmh, beyondKmh, fixed } = PACE[mode];
  const hours = Math.min(km, TOWN_KM) / townKmh + Math.max(km - TOWN_KM, 0) / beyondKmh;
  return { meters, minutes: Math.ceil(hours * 60) + fixed, estimated: true };
}
