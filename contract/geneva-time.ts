export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** What a calendar and a clock on a Geneva wall show: `2027-01-07` and `14:02`. */
export interface WallClock {
  date: string;
  time: string;
}

let genevaFormat: Intl.DateTimeFormat | undefined;

/** Independent of the time zone of the phone or of the process. */
export function genevaClock(instant: number): WallClock {
  // Built on first use: loading the zone would otherwise delay the app's first screen.
  genevaFormat ??= new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Zurich',
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  const { year, month, day, hour, minute } = Object.fromEntries(
    genevaFormat.formatToParts(instant).map(({ type, value }) => [type, value])
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}
