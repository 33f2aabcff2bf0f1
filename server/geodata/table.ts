import { pipeline, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { parse } from 'csv-parse';

const HEADER_SEARCH_BYTES = 16_384;
const MAX_ROW_CHARACTERS = 65_536;
const PROGRESS_ROWS = 500_000;

export type Report = (message: string) => void;

export interface TableFile {
  name: string;
  bytes: number;
  open(): Promise<Readable>;
}

/** Gives a cell of the current row, or '' if the table lacks that column. */
export type Row = (column: string) => string;

/** Finds the line that names `column`, below any title, and the delimiter that it uses. */
export async function findHeader(file: TableFile, column: string) {
  let start = '';
  for await (const chunk of await file.open()) {
    start += chunk;
    if (start.length >= HEADER_SEARCH_BYTES) break;
  }
  if (start.includes('\0'))
    throw new Error(`${file.name} is not UTF-8 text. Save it as CSV UTF-8.`);
  for (const [index, line] of start.split(/\r\n|\r|\n/).entries()) {
    const delimiter = /[;,\t|]/.exec(line)?.[0] ?? ',';
    const columns = line
      .split(delimiter)
      .map((name) => name.replaceAll('"', '').trim().toLowerCase());
    if (columns.includes(column)) return { line: index + 1, delimiter, columns };
  }
  return undefined;
}

/** Streams a CSV file's rows. Column names are given in lower case. An error names its line. */
export async function readTable(
  file: TableFile,
  required: readonly [string, ...string[]],
  report: Report,
  onRow: (row: Row) => void
): Promise<void> {
  const header = await findHeader(file, required[0]);
  const missing = required.find((column) => !header?.columns.includes(column));
  if (!header || missing) throw new Error(`${file.name} has no column ${missing}.`);

  const parser = parse({
    bom: true,
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: header.line + 1,
    max_record_size: MAX_ROW_CHARACTERS,
    relax_column_count: true,
    relax_quotes: true,
  });
  const positions = new Map(header.columns.map((column, index) => [column, index]));
  const minCells = Math.max(...required.map((column) => header.columns.indexOf(column))) + 1;
  let cells: string[] = [];
  let rows = 0;
  const row: Row = (column) => {
    const position = positions.get(column);
    return position === undefined ? '' : (cells[position]?.trim() ?? '');
  };

  parser.on('data', (record: string[]) => {
    if (parser.destroyed || record.every((cell) => !cell.trim())) return;
    cells = record;
    try {
      if (cells.length < minCells || cells.findLastIndex(Boolean) >= header.columns.length) {
        throw new Error(`${cells.length} cells where the header has ${header.columns.length}.`);
      }
      onRow(row);
    } catch (error) {
      parser.destroy(new Error(`line ${parser.info.lines}: ${(error as Error).message}`));
    }
    if (++rows % PROGRESS_ROWS === 0) {
      report(`${file.name}: ${Math.floor((100 * parser.info.bytes) / file.bytes)}%`);
    }
  });
  // A failure of the source destroys the parser, where it is awaited.
  pipeline(await file.open(), parser, () => {});
  await finished(parser).catch((error: Error) => {
    throw new Error(`${file.name}, ${error.message}`);
  });
}

/** A cell that patients will read. */
export function textCell(row: Row, column: string): string {
  const text = row(column).replace(/\s+/g, ' ').normalize();
  if (/[\uFFFD\p{Cc}]/u.test(text)) {
    throw new Error(`${column} ${JSON.stringify(text)} is not UTF-8 text. Save it as CSV UTF-8.`);
  }
  return text;
}

/** Also takes a Swiss or French spreadsheet's `2'499'351.5` and `2 499 351,5`. */
export function numberCell(row: Row, column: string): number {
  const text = row(column);
  const value = Number(text) || Number(text.replace(/['’\s]/g, '').replace(',', '.'));
  if (!text || !Number.isFinite(value)) throw new Error(`${column} "${text}" is not a number.`);
  return value;
}
