import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Point } from '@balise/contract/travel';
import { stringify } from 'csv-stringify';
import { ZipFile } from 'yazl';

import { swissGrid } from '../../server/addresses/address-file';

/** `tables` maps a name such as `stops` to its rows. The first row gives the columns. */
export async function writeGtfs(file: string, tables: Record<string, Iterable<object>>) {
  const zip = new ZipFile();
  for (const [name, rows] of Object.entries(tables)) {
    // Quoted and with a byte order mark, like the national feed.
    const csv = stringify({ header: true, bom: true, quoted: true });
    zip.addReadStream(Readable.from(rows).pipe(csv), `${name}.txt`);
  }
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(file));
}

export interface LabelledPoint extends Point {
  /** Such as « Rue de Carouge 12, 1205 Genève ». */
  label: string;
}

export async function writeSwisstopoCsv(file: string, addresses: Iterable<LabelledPoint>) {
  function* rows() {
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
  await pipeline(
    rows,
    stringify({ header: true, bom: true, delimiter: ';' }),
    createWriteStream(file)
  );
}
