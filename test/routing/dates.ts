import { genevaClock, shiftDate } from '@balise/contract/geneva-time';

// Valhalla's tools read the system clock, so test dates are relative to it. It is read once, so
// that a run that crosses midnight keeps the same dates.
const TODAY = genevaClock(Date.now()).date;

export const getDateInDays = (dayCount) => shiftDate(TODAY, dayCount);

// Clocks change only on Sundays, so these two days have 24 hours each.
export const WEDNESDAY = [2, 3, 4, 5, 6, 7, 8]
  .map(getDateInDays)
  .find((date) => new Date(date).getUTCDay() === 3);
export const THURSDAY = shiftDate(WEDNESDAY, 1);

/** Converts an ISO timestamp to `HH:MM` in Europe/Zurich. */
export const formatGenevaTime = (timestamp) => genevaClock(Date.parse(timestamp)).time;

/** Converts `HH:MM` in Europe/Zurich on `date` to an ISO timestamp. */
export function createGenevaTimestamp(time, date = WEDNESDAY) {
  const candidates = ['+01:00', '+02:00'].map((offset) => `${date}T${time}:00${offset}`);
  return candidates.find((timestamp) => formatGenevaTime(timestamp) === time);
}
