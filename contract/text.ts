import * as z from 'zod';

// PostgreSQL refuses NUL and half an emoji, and control characters end a hospital's messages.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;
const LAYOUT = /[\t\r\n]/g;

/** Counts code points, so that a letter outside the Latin script counts once. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

function boundedText(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => characterCount(text) <= maxLength, 'too_long')
    .meta({ maxLength });
}

export function lineSchema(maxLength: number) {
  return boundedText(maxLength)
    .min(1, 'required')
    .refine((text) => !UNPRINTABLE.test(text), 'unprintable');
}

export function paragraphSchema(maxLength: number) {
  return boundedText(maxLength).refine(
    (text) => !UNPRINTABLE.test(text.replace(LAYOUT, '')),
    'unprintable'
  );
}

/** Lower case without accents or ligatures, to compare what people type. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe');
}
