import { type Pixel, type Size } from './projection';

/** `x` and `y` are its centre. */
export interface Box extends Pixel, Size {}

interface Label extends Pixel {
  name: string;
}

export const LABEL_SIZE = 12;

// SVG cannot measure text before it is drawn: this is a generous width for a letter of Inter.
const LETTER_WIDTH = 0.62 * LABEL_SIZE;

export const boxOf = ({ name, x, y }: Label): Box => ({
  x,
  y,
  width: name.length * LETTER_WIDTH + 8,
  height: LABEL_SIZE + 8,
});

/** The labels that fit whole on the map, clear of the obstacles and of the labels before them. */
export function legibleLabels(labels: Label[], obstacles: Box[], map: Size): Label[] {
  const taken = [...obstacles];
  return labels.filter((label) => {
    const box = boxOf(label);
    if (!isInside(box, map) || taken.some((other) => overlap(box, other))) return false;
    taken.push(box);
    return true;
  });
}

/** Boxes along a line, too close together for a label to slip between two. */
export function boxesAlong(line: Pixel[]): Box[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1] ?? from;
    const length = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / LABEL_SIZE);
    return Array.from({ length }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / length,
      y: from.y + ((to.y - from.y) * step) / length,
      width: 4,
      height: 4,
    }));
  });
}

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const isInside = ({ x, y, width, height }: Box, map: Size) =>
  Math.min(x, map.width - x) >= width / 2 && Math.min(y, map.height - y) >= height / 2;
