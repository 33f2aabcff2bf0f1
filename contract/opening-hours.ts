import * as z from 'zod';

import { genevaClock, shiftDate, type WallClock } from './geneva-time';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const FRENCH_WEEKDAYS = ['lun', 'mar', 'mer', 'jeu', 'ven', 'sam', 'dim'];
const SEARCH_DAYS = 366;

export const ALL_DAY = '00:00-24:00';
export const ROUND_THE_CLOCK = '24h/24';

const opensAt = (period: string) => period.slice(0, 5);
const closesAt = (period: string) => period.slice(6);
const runsOvernight = (period: string) => closesAt(period) < opensAt(period);

/** A period that ends before it starts runs into the next day. */
const periodSchema = z
  .string()
  .regex(
    /^([01]\d|2[0-3]):[0-5]\d-(([01]\d|2[0-3]):[0-5]\d|24:00)$/,
    'expected a period such as 07:30-19:00'
  )
  .refine((period) => opensAt(period) !== closesAt(period), `write a whole day as ${ALL_DAY}`);
const periodsSchema = z.array(periodSchema).max(6);

/** Times are Geneva's. An exception replaces the periods that start on its date. */
export const scheduleSchema = z.object({
  weekly: z.record(z.enum(WEEKDAYS), periodsSchema),
  exceptions: z
    .array(z.object({ date: z.iso.date(), periods: periodsSchema }))
    .max(400)
    .default([]),
});
export type Schedule = z.infer<typeof scheduleSchema>;

/** A department without a schedule never closes. */
export function periodsOn(schedule: Schedule | undefined, date: string): string[] {
  if (!schedule) return [ALL_DAY];
  const weekday = WEEKDAYS[new Date(date).getUTCDay() - 1] ?? 'sun';
  const exception = schedule.exceptions.find((candidate) => candidate.date === date);
  return [...(exception?.periods ?? schedule.weekly[weekday])].sort();
}

export function isOpenAt(schedule: Schedule | undefined, instant: number): boolean {
  const { date, time } = genevaClock(instant);
  return (
    periodsOn(schedule, date).some(
      (period) => opensAt(period) <= time && (time < closesAt(period) || runsOvernight(period))
    ) ||
    periodsOn(schedule, shiftDate(date, -1)).some(
      (period) => runsOvernight(period) && time < closesAt(period)
    )
  );
}

export function nextOpening(schedule: Schedule | undefined, instant: number): WallClock | null {
  const from = genevaClock(instant);
  for (let days = 0; days <= SEARCH_DAYS; days += 1) {
    const date = shiftDate(from.date, days);
    const time = periodsOn(schedule, date)
      .map(opensAt)
      .find((opening) => days > 0 || opening > from.time);
    if (time) return { date, time };
  }
  return null;
}

export function describePeriods(periods: string[]): string {
  if (periods.includes(ALL_DAY)) return ROUND_THE_CLOCK;
  return [...periods].sort().join(' et ').replace(/-/g, '–') || 'fermé';
}

/** The department's `openHours`, such as `lun–ven 07:00–23:00, sam–dim 08:00–23:00`. */
export function describeSchedule(schedule: Schedule | undefined): string {
  const days = WEEKDAYS.map((weekday) => describePeriods(schedule?.weekly[weekday] ?? [ALL_DAY]));
  if (days.every((hours) => hours === ROUND_THE_CLOCK)) return ROUND_THE_CLOCK;
  const runs: string[] = [];
  let first = 0;
  days.forEach((hours, last) => {
    if (days[last + 1] === hours) return;
    const names = new Set([FRENCH_WEEKDAYS[first], FRENCH_WEEKDAYS[last]]);
    runs.push(`${[...names].join('–')} ${hours}`);
    first = last + 1;
  });
  return runs.join(', ');
}
