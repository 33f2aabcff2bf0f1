import path from 'node:path';

import { openPromise } from 'yauzl';

import { readTable, type Report, type Row, type TableFile } from '../table';

export interface Feed {
  hasTable(name: string): boolean;
  readTable(
    name: string,
    requiredColumns: [string, ...string[]],
    onRow: (row: Row) => void
  ): Promise<void>;
}

/** Keeps the GTFS zip `file` open while `callback` runs. Tables are streamed, not extracted. */
export async function withFeed<T>(
  file: string,
  report: Report,
  callback: (feed: Feed) => Promise<T>
) {
  const zip = await openPromise(file, { autoClose: false }).catch((cause: Error) => {
    throw new Error(`${path.basename(file)} is not a valid zip file: ${cause.message}`);
  });
  try {
    const tables = new Map<string, TableFile>();
    for await (const entry of zip.eachEntry()) {
      const name = path.posix.basename(entry.fileName);
      if (name.endsWith('.txt') && tables.has(name))
        throw new Error(`${name} occurs twice in the archive.`);
      tables.set(name, {
        name,
        byteCount: entry.uncompressedSize,
        createStream: () => zip.openReadStreamPromise(entry),
      });
    }
    return await callback({
      hasTable: (name) => tables.has(name),
      async readTable(name, requiredColumns, onRow) {
        const table = tables.get(name);
        if (!table) throw new Error(`${name} is missing.`);
        await readTable(table, requiredColumns, onRow, report);
      },
    });
  } catch (cause) {
    throw new Error(`${path.basename(file)}: ${(cause as Error).message}`, { cause });
  } finally {
    zip.close();
  }
}
