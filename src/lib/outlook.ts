import { type Department } from '@balise/contract/department';
import { HOUR_MS, MINUTE_MS, type WallClock } from '@balise/contract/geneva-time';
import { type Occupancy } from '@balise/contract/occupancy';
import { isOpenAt, nextOpening } from '@balise/contract/opening-hours';

import { type Travel } from '@/models/travel';

const STALE_AFTER_MS = 15 * MINUTE_MS;
const UNKNOWN_AFTER_MS = HOUR_MS;

/** What a patient who leaves now finds at a department. */
export interface Outlook {
  department: Department;
  occupancy?: Occupancy;
  travel?: Travel;
  stale: boolean;
  /** Null without a reading, or with one too old to rank by. */
  knownWait: number | null;
  closure: { already: boolean; reopens: WallClock | null } | null;
  closesSoon: boolean;
}

export function outlookFor(
  facts: Pick<Outlook, 'department' | 'occupancy' | 'travel'>,
  now: number
): Outlook {
  const { occupancy, travel } = facts;
  const { schedule } = facts.department;
  const arrival = now + (travel?.minutes ?? 0) * MINUTE_MS;
  const age = occupancy ? now - Date.parse(occupancy.updatedAt) : 0;
  const open = isOpenAt(schedule, arrival);
  return {
    ...facts,
    stale: age > STALE_AFTER_MS,
    knownWait: occupancy && age <= UNKNOWN_AFTER_MS ? occupancy.waitMinutes : null,
    closure: open
      ? null
      : { already: !isOpenAt(schedule, now), reopens: nextOpening(schedule, arrival) },
    closesSoon: open && !isOpenAt(schedule, arrival + HOUR_MS),
  };
}
