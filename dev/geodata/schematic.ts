import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Point } from '@balise/contract/travel';

export const SCHEMATIC_TEXT = readFileSync(path.join(__dirname, 'geneva.txt'), 'utf8');

/** The `name: value` lines under `[title]`. */
export function section(title: string): { name: string; value: string }[] {
  const body = SCHEMATIC_TEXT.replace(/#.*/g, '').split(`[${title}]`)[1]?.split('[')[0] ?? '';
  return [...body.matchAll(/^(.+): (.+)$/gm)].map(([, name = '', value = '']) => ({ name, value }));
}

export function parsePoint(text: string): Point {
  const [lat = NaN, lng = NaN] = text.split(' ').map(Number);
  return { lat, lng };
}

export const PLACES = section('places').map(({ name, value }, index) => ({
  id: index + 1,
  name,
  ...parsePoint(value),
}));

export function placesNamed(list: string) {
  return list.split(/, | > /).map((name) => {
    const place = PLACES.find((candidate) => candidate.name === name);
    if (!place) throw new Error(`geneva.txt has no place named "${name}".`);
    return place;
  });
}
