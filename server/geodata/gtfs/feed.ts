import path from 'node:path';

import { openPromise } from 'yauzl';

import { readTable, type Report, type Row, type TableFile } from '../table';

export interface Feed {
  has(table: string): boolean;
  read(table: string, required: [string, ...string[]], onRow: (row: Row) => void): Promise<void>;
}

/** Lends `use` the tables of a GTFS zip, which are streamed and never unpacked on disk. */
export async function withFeed<T>(file: string, report: Report, use: (feed: Feed) => Promise<T>) {
  const zip = await openPromise(file, { autoClose: false }).catch((cause: Error) => {
    throw new Error(`${path.basename(file)} is not a whole zip file: ${cause.message}`);
  });
  try {
    const tables = new Map<string, TableFile>();
    for await (const entry of zip.eachEntry()) {
      const name = path.posix.basename(entry.fileName);
      if (name.endsWith('.txt') && tables.has(name)) throw new Error(`${name} is there twice.`);
      tables.set(name, {
        name,
        bytes: entry.uncompressedSize,
        open: () => zip.openReadStreamPromise(entry),
      });
    }
    return await use({
      has: (name) => tables.has(name),
      async read(name, required, onRow) {
        const table = tables.get(name);
        if (!table) throw new Error(`${name} is missing.`);
        await readTable(table, required, report, onRow);
      },
    });
  } catch (cause) {
    throw new Error(`${path.basename(file)}: ${(cause as Error).message}`, { cause });
  } finally {
    zip.close();
  }
}
