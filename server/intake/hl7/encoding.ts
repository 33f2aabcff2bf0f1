import { genevaClock, HOUR_MS } from '@balise/contract/geneva-time';

const ESCAPES: Record<string, string> = { '|': 'F', '^': 'S', '~': 'R', '\\': 'E', '&': 'T' };

/** Control characters would end a segment or a frame, and a bare `""` tells a receiver to erase. */
export function text(value = ''): string {
  return value
    .replace(/[|^~\\&]/g, (delimiter) => `\\${ESCAPES[delimiter]}\\`)
    .replace(/\p{Cc}/gu, ' ')
    .replace(/^""$/, '\\X2222\\');
}

/** For a field of type FT, which may hold line breaks. */
export function formattedText(value: string): string {
  return value
    .split(/\r\n|\r|\n/)
    .map(text)
    .join('\\.br\\');
}

/** Geneva's time with its offset, so that it is right for a receiver that ignores offsets too. */
export function timestamp(instant: Date): string {
  const { date, time } = genevaClock(instant.getTime());
  const offsetHours = Math.round((Date.parse(`${date}T${time}Z`) - instant.getTime()) / HOUR_MS);
  const seconds = String(instant.getUTCSeconds()).padStart(2, '0');
  return `${(date + time).replace(/\D/g, '')}${seconds}+0${offsetHours}00`;
}

/** `fields` are keyed by their number in the standard, and already escaped. */
export function segment(name: string, fields: Record<number, string | undefined>): string {
  // MSH-1 is the separator itself.
  const shift = name === 'MSH' ? 1 : 0;
  const values = [name];
  for (const [number, value] of Object.entries(fields)) {
    if (value) values[Number(number) - shift] = value;
  }
  return `${values.join('|')}\r`;
}
