import { genevaClock, shiftDate } from '@balise/contract/geneva-time';

import type { TimetableSpan } from '../network';
import { REGION_NAME } from '../region';
import type { Report } from '../table';
import { readServiceDates } from './calendar';
import { withFeed } from './feed';
import { readTrips } from './trips';
import { writeFeed } from './write-feed';

// The engine keeps dated service for 60 days from the build.
const SPAN_DAYS = 56;
// A few lines whose calendars outlast the rest of the feed are not a timetable.
const MIN_SHARE_OF_BUSIEST_DAY = 0.25;

/** Writes to `folder` the part of a GTFS zip that serves the region in the coming weeks. */
export function clipTimetable(
  file: string,
  folder: string,
  report: Report
): Promise<TimetableSpan> {
  const today = genevaClock(Date.now()).date;
  // From yesterday, whose last trips run after midnight.
  const span = Array.from({ length: SPAN_DAYS + 1 }, (_, day) => shiftDate(today, day - 1));

  return withFeed(file, report, async (feed) => {
    const regional = await readTrips(feed);
    if (regional.length === 0) throw new Error(`no trip serves ${REGION_NAME}.`);
    const serviceIds = [...new Set(regional.map((trip) => trip.serviceId))];
    const serviceDates = await readServiceDates(feed, serviceIds, span);
    const trips = regional.filter((trip) => serviceDates.get(trip.serviceId)?.size);

    const dailyTrips = span.map(
      (date) => trips.filter((trip) => serviceDates.get(trip.serviceId)?.has(date)).length
    );
    const fewest = Math.max(...dailyTrips) * MIN_SHARE_OF_BUSIEST_DAY;
    const served = span.filter((date, day) => date >= today && (dailyTrips[day] ?? 0) > fewest);
    const [firstServed] = served;
    const lastDate = served.at(-1);
    if (!firstServed || !lastDate) {
      throw new Error(`no trip runs between ${today} and ${span.at(-1)}. Is it out of date?`);
    }
    if (firstServed > shiftDate(today, 2)) {
      throw new Error(`its service starts only on ${firstServed}. Import it on that day.`);
    }

    await writeFeed(folder, trips, serviceDates, span);
    report(`Timetable: ${trips.length} trips in the region, until ${lastDate}`);
    return { firstDate: firstServed, lastDate };
  });
}
