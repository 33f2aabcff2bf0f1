import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Point } from '@balise/contract/travel';
import { type Options, stringify } from 'csv-stringify/sync';
import { ZipFile } from 'yazl';

import { swissGrid } from '../../server/addresses/address-file';

const ROWS_PER_CHUNK = 1000;

/** Yields CSV with a byte order mark, in chunks: compressing row by row is several times slower. */
function* generateCsvChunks(rows: Iterable<object>, options: Options): Iterable<Buffer> {
  let batch: object[] = [];
  let isFirstChunk = true;
  const encodeBatch = () =>
    Buffer.from(stringify(batch, { ...options, header: isFirstChunk, bom: isFirstChunk }));
  for (const row of rows) {
    if (batch.length === ROWS_PER_CHUNK) {
      yield encodeBatch();
      batch = [];
      isFirstChunk = false;
    }
    batch.push(row);
  }
  yield encodeBatch();
}

/** `tables` maps a name such as `stops` to its rows. The first row gives the columns. */
export async function writeGtfs(file: string, tables: Record<string, Iterable<object>>) {
  const zip = new ZipFile();
  for (const [name, rows] of Object.entries(tables)) {
    // The national feed quotes every cell.
    zip.addReadStream(Readable.from(generateCsvChunks(rows, { quoted: true })), `${name}.txt`);
  }
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(file));
}

export interface LabelledPoint extends Point {
  /** Such as « Rue de Carouge 12, 1205 Genève ». */
  label: string;
}

export async function writeSwisstopoCsv(file: string, addresses: Iterable<LabelledPoint>) {
  function* generateRows() {
    let id = 0;
    for (const { label, lat, lng } of addresses) {
      const [, street, number, postcode, locality] = /^(.+) (\S+), (\d+) (.+)$/.exec(label) ?? [];
      const [east, north] = swissGrid.forward([lng, lat]).map((meters) => meters.toFixed(3));
      id += 1;
      yield {
        ADR_EGAID: 100_000_000 + id,
        STR_ESID: 10_000_000 + id,
        BDG_EGID: id,
        ADR_EDID: 0,
        STN_LABEL: street,
        ADR_NUMBER: number,
        BDG_CATEGORY: 'residential',
        BDG_NAME: '',
        ZIP_LABEL: `${postcode} ${locality}`,
        COM_FOSNR: '',
        COM_NAME: locality,
        COM_CANTON: '',
        ADR_STATUS: 'real',
        ADR_OFFICIAL: 'true',
        ADR_MODIFIED: '01.01.2027',
        ADR_EASTING: east,
        ADR_NORTHING: north,
      };
    }
  }
  await pipeline(generateCsvChunks(generateRows(), { delimiter: ';' }), createWriteStream(file));
}
