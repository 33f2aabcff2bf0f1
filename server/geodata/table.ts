import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { parse } from 'csv-parse';

const HEADER_SEARCH_BYTES = 16_384;
const MAX_ROW_CHARACTERS = 65_536;
const ROWS_PER_PROGRESS_REPORT = 500_000;

/** Receives progress messages. */
export type Report = (message: string) => void;

export interface TableFile {
  name: string;
  byteCount: number;
  createStream(): Promise<Readable>;
}

/** Returns a trimmed cell of the current row, or '' if the table has no such `column`. */
export type Row = (column: string) => string;

export async function openTableFile(file: string): Promise<TableFile> {
  const { size } = await stat(file);
  return {
    name: path.basename(file),
    byteCount: size,
    createStream: async () => createReadStream(file),
  };
}

/** Finds the first line that names `column`, skipping any title lines, and its delimiter. */
export async function findHeader(file: TableFile, column: string) {
  let prefix = '';
  for await (const chunk of await file.createStream()) {
    prefix += chunk;
    if (prefix.length >= HEADER_SEARCH_BYTES) break;
  }
  if (prefix.includes('\0')) {
    throw new Error(`${file.name} is not UTF-8 text. Save it as CSV UTF-8.`);
  }
  for (const [index, line] of prefix.split(/\r\n|\r|\n/).entries()) {
    const delimiter = /[;,\t|]/.exec(line)?.[0] ?? ',';
    const columns = line
      .split(delimiter)
      .map((name) => name.replaceAll('"', '').trim().toLowerCase());
    if (columns.includes(column)) return { lineNumber: index + 1, delimiter, columns };
  }
  return undefined;
}

/**
 * Streams a CSV file's rows to `onRow`. `requiredColumns` are in lower case. An error that `onRow`
 * throws is prefixed with the file name and line number.
 */
export async function readTable(
  file: TableFile,
  requiredColumns: readonly [string, ...string[]],
  onRow: (row: Row) => void,
  report?: Report
): Promise<void> {
  const header = await findHeader(file, requiredColumns[0]);
  const missingColumn = requiredColumns.find((column) => !header?.columns.includes(column));
  if (!header || missingColumn) throw new Error(`${file.name} has no column ${missingColumn}.`);

  const parser = parse({
    bom: true,
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: header.lineNumber + 1,
    max_record_size: MAX_ROW_CHARACTERS,
    relax_column_count: true,
    relax_quotes: true,
  });
  const columnIndexes = new Map(header.columns.map((column, index) => [column, index]));
  const minCellCount = header.columns.findLastIndex((name) => requiredColumns.includes(name)) + 1;
  let cells: string[] = [];
  let rowCount = 0;
  const row: Row = (column) => {
    const index = columnIndexes.get(column);
    return index === undefined ? '' : (cells[index]?.trim() ?? '');
  };

  parser.on('data', (record: string[]) => {
    if (parser.destroyed || record.every((cell) => !cell.trim())) return;
    cells = record;
    try {
      if (cells.length < minCellCount || cells.findLastIndex(Boolean) >= header.columns.length) {
        throw new Error(`${cells.length} cells where the header has ${header.columns.length}.`);
      }
      onRow(row);
    } catch (error) {
      parser.destroy(new Error(`line ${parser.info.lines}: ${(error as Error).message}`));
    }
    rowCount += 1;
    if (rowCount % ROWS_PER_PROGRESS_REPORT === 0) {
      report?.(`${file.name}: ${Math.floor((100 * parser.info.bytes) / file.byteCount)}%`);
    }
  });
  // A source error destroys the parser, so `finished` reports it.
  pipeline(await file.createStream(), parser, () => {});
  await finished(parser).catch((error: Error) => {
    throw new Error(`${file.name}, ${error.message}`);
  });
}
