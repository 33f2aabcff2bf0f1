import type { Row } from './table';

// Swiss and French spreadsheets group digits as 2'499'351 and 2 499 351.
const DIGIT_GROUP_SEPARATOR = /(?<=\d)['’\s](?=\d{3})/g;

/** Returns the cell in Unicode NFC, with whitespace collapsed. */
export function readText(row: Row, column: string): string {
  const text = row(column).replace(/\s+/g, ' ').normalize();
  if (text.includes('\uFFFD')) {
    throw new Error(`${column} "${text}" is not UTF-8 text. Save it as CSV UTF-8.`);
  }
  if (/\p{Cc}/u.test(text)) {
    throw new Error(`${column} ${JSON.stringify(text)} contains a control character.`);
  }
  return text;
}

export function assertNotEmpty(row: Row, column: string): void {
  if (!row(column)) throw new Error(`${column} is empty.`);
}

/** Accepts a decimal point or a decimal comma. */
export function readDecimal(row: Row, column: string): number {
  const text = row(column);
  const value = Number(text) || Number(text.replace(DIGIT_GROUP_SEPARATOR, '').replace(',', '.'));
  if (!text || !Number.isFinite(value)) throw new Error(`${column} "${text}" is not a number.`);
  return value;
}

/** Accepts `1200.0`, and rejects `1,200` and `1.200`, which are ambiguous. */
export function readInteger(row: Row, column: string): number {
  const value = readDecimal(row, column);
  if (!Number.isInteger(value) || value < 0 || /[.,]\d{3}$/.test(row(column))) {
    throw new Error(`${column} "${row(column)}" is not an integer written with digits only.`);
  }
  return value;
}
