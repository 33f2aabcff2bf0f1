import { genevaClock, shiftDate, type WallClock } from '@balise/contract/geneva-time';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { t } from './i18n';

type Instant = number | string;

const NO_BREAK = '\u00a0';

const clockAt = (instant: Instant) => genevaClock(new Date(instant).getTime());
const withComma = (number: number) => number.toFixed(1).replace('.', ',');

/** From `2027-01-07` to `07.01.2027`. */
export function formatDate(date: string): string {
  return lightFormat(parseISO(date), 'dd.MM.yyyy');
}

export function formatTime(instant: Instant): string {
  return clockAt(instant).time;
}

export function formatDateTime(instant: Instant): string {
  const { date, time } = clockAt(instant);
  return `${formatDate(date)} ${t('format.today', { time })}`;
}

/** Names the day unless it is today, so that yesterday's time never passes for today's. */
export function formatWallClock({ date, time }: WallClock, now: number): string {
  const today = genevaClock(now).date;
  if (date === today) return t('format.today', { time });
  if (date === shiftDate(today, -1)) return t('format.yesterday', { time });
  if (date === shiftDate(today, 1)) return t('format.tomorrow', { time });
  return t('format.otherDay', { date: formatDate(date), time });
}

export function formatMoment(instant: Instant, now: number): string {
  return formatWallClock(clockAt(instant), now);
}

export function formatDuration(totalMinutes: number): string {
  if (totalMinutes < 60) return [totalMinutes, 'min'].join(NO_BREAK);
  const minutes = totalMinutes % 60;
  const rest = minutes === 0 ? [] : [String(minutes).padStart(2, '0')];
  return [Math.floor(totalMinutes / 60), 'h', ...rest].join(NO_BREAK);
}

export function formatDistance(meters: number): string {
  const rounded = Math.round(meters / 10) * 10;
  return (rounded < 1000 ? [rounded, 'm'] : [withComma(meters / 1000), 'km']).join(NO_BREAK);
}

/** Makes a screen reader say a number or a code character by character. */
export function spellOut(code: string): string {
  return Array.from(code.replace(/\s/g, '')).join(' ');
}
