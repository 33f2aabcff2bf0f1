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

function dateCell(row: Row, column: string): string {
  const parts = /^(\d{4})-?(0[1-9]|1[0-2])-?([0-3]\d)$/.exec(row(column));
  if (!parts) throw new Error(`${column} "${row(column)}" is not a date such as 20270131.`);
  return `${parts[1]}-${parts[2]}-${parts[3]}`;
}

function flagCell(row: Row, column: string, no: '0' | '2'): boolean {
  const flag = row(column);
  if (flag !== '1' && flag !== no) throw new Error(`${column} "${flag}" is neither 1 nor ${no}.`);
  return flag === '1';
}

/** For each service, those of `span`'s dates on which it runs. */
export async function readServiceDates(feed: Feed, serviceIds: string[], span: string[]) {
  const services = new Map(serviceIds.map((id) => [id, new Set<string>()]));
  const hasExceptions = feed.has('calendar_dates.txt');

  if (feed.has('calendar.txt') || !hasExceptions) {
    await feed.read(
      'calendar.txt',
      ['service_id', 'start_date', 'end_date', ...WEEKDAYS],
      (row) => {
        const dates = services.get(row('service_id'));
        if (!dates) return;
        const [start, end] = [dateCell(row, 'start_date'), dateCell(row, 'end_date')];
        const weekdays = new Set<unknown>(
          WEEKDAYS.filter((weekday) => flagCell(row, weekday, '0'))
        );
        for (const date of span) {
          if (date >= start && date <= end && weekdays.has(weekdayOf(date))) dates.add(date);
        }
      }
    );
  }
  if (hasExceptions) {
    const spanDates = new Set(span);
    await feed.read('calendar_dates.txt', ['service_id', 'date', 'exception_type'], (row) => {
      const dates = services.get(row('service_id'));
      if (!dates) return;
      const date = dateCell(row, 'date');
      if (!flagCell(row, 'exception_type', '2')) dates.delete(date);
      else if (spanDates.has(date)) dates.add(date);
    });
  }
  return services;
}
