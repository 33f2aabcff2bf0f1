import { assertNotEmpty, readInteger } from '../cells';
import type { Row } from '../table';
import type { Feed } from './feed';

/** In the order of `Date.getUTCDay`. */
export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

export const weekdayOf = (date: string) => WEEKDAYS[new Date(date).getUTCDay()];

function readDate(row: Row, column: string): string {
  const parts = /^(\d{4})-?(0[1-9]|1[0-2])-?([0-3]\d)(\.0)?$/.exec(row(column));
  if (!parts) throw new Error(`${column} "${row(column)}" is not a date such as 20270131.`);
  return `${parts[1]}-${parts[2]}-${parts[3]}`;
}

function readFlag(row: Row, column: string, falseValue: 0 | 2): boolean {
  const value = readInteger(row, column);
  if (value !== 1 && value !== falseValue) {
    throw new Error(`${column} "${value}" is neither 1 nor ${falseValue}.`);
  }
  return value === 1;
}

/** For each of `serviceIds`, the dates in `span` on which it runs. */
export async function readServiceDates(feed: Feed, serviceIds: string[], span: string[]) {
  const datesByService = new Map(serviceIds.map((id) => [id, new Set<string>()]));
  const undefinedIds = new Set(serviceIds);
  const spanDates = new Set(span);

  function getServiceDates(row: Row): Set<string> | undefined {
    assertNotEmpty(row, 'service_id');
    undefinedIds.delete(row('service_id'));
    return datesByService.get(row('service_id'));
  }

  function addWeeklyDates(row: Row): void {
    const dates = getServiceDates(row);
    if (!dates) return;
    const [start, end] = [readDate(row, 'start_date'), readDate(row, 'end_date')];
    const weekdays = new Set<unknown>(WEEKDAYS.filter((weekday) => readFlag(row, weekday, 0)));
    for (const date of span) {
      if (date >= start && date <= end && weekdays.has(weekdayOf(date))) dates.add(date);
    }
  }

  function applyException(row: Row): void {
    const dates = getServiceDates(row);
    if (!dates) return;
    const date = readDate(row, 'date');
    const isAdded = readFlag(row, 'exception_type', 2);
    if (!isAdded) dates.delete(date);
    else if (spanDates.has(date)) dates.add(date);
  }

  if (feed.hasTable('calendar.txt')) {
    await feed.readTable(
      'calendar.txt',
      ['service_id', 'start_date', 'end_date', ...WEEKDAYS],
      addWeeklyDates
    );
  }
  if (feed.hasTable('calendar_dates.txt')) {
    await feed.readTable(
      'calendar_dates.txt',
      ['service_id', 'date', 'exception_type'],
      applyException
    );
  }
  const [undefinedId] = undefinedIds;
  if (undefinedId !== undefined) {
    throw new Error(
      `service_id "${undefinedId}" is in neither calendar.txt nor calendar_dates.txt.`
    );
  }
  return datesByService;
}
