import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';

import type { Point } from '@balise/contract/travel';
import proj4 from 'proj4';

import { isInRegion, REGION, REGION_NAME } from '../geodata/region';
import {
  findHeader,
  numberCell,
  readTable,
  type Report,
  type Row,
  textCell,
} from '../geodata/table';
import type { AddressRow } from './places';

export const swissGrid = proj4(
  '+proj=somerc +lat_0=46.9524055555556 +lon_0=7.43958333333333 +k_0=1 +x_0=2600000 +y_0=1200000 ' +
    '+ellps=bessel +towgs84=674.374,15.056,405.346 +units=m'
);
const [EASTERN_LIMIT = 0] = swissGrid.forward([REGION.east, REGION.north]);

interface Layout {
  columns: [string, ...string[]];
  /** Undefined for a row that is of no use. */
  locate(row: Row): Point | undefined;
  describe(row: Row): Omit<AddressRow, keyof Point>;
}

function houseOf(text: string): AddressRow['house'] {
  const [, digits, suffix = ''] = /^(\d{1,5})(\D.*)?$/.exec(text) ?? [];
  return digits
    ? { number: Number(digits), suffix: suffix.replace(/^\.0$|\s/g, '').toLowerCase() }
    : undefined;
}

// Official names add the canton to tell namesakes apart: « Carouge GE », « Carouge (GE) ».
const withoutCanton = (name: string) => name.replace(/ \(?(GE|VD)\)?$/, '');

const SWISSTOPO: Layout = {
  columns: ['stn_label', 'adr_number', 'zip_label', 'adr_easting', 'adr_northing'],
  locate(row) {
    // The directory lists buildings that are only planned, and a few that have no position.
    if (/^planned$/i.test(row('adr_status')) || !(row('adr_easting') || row('adr_northing')))
      return undefined;
    const [east, north] = [numberCell(row, 'adr_easting'), numberCell(row, 'adr_northing')];
    if (east < 2.4e6 || east > 2.9e6 || north < 1e6 || north > 1.4e6) {
      throw new Error(`${east}, ${north} is not a Swiss position in EPSG:2056 (LV95).`);
    }
    // Spares the projection for nineteen rows in twenty.
    if (east > EASTERN_LIMIT) return undefined;
    const [lng = 0, lat = 0] = swissGrid.inverse([east, north]);
    return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
  },
  describe(row) {
    const [, postcode, town] = /^(\d{4,5}) (.+)$/.exec(textCell(row, 'zip_label')) ?? [];
    if (!postcode || !town)
      throw new Error(`zip_label "${row('zip_label')}" is not a postcode and a locality.`);
    return {
      street: textCell(row, 'stn_label'),
      house: houseOf(textCell(row, 'adr_number')),
      postcode,
      locality: withoutCanton(town),
      commune: withoutCanton(textCell(row, 'com_name') || town),
    };
  },
};

const UNNUMBERED_IN_FRANCE = '99999';

const BASE_ADRESSE_NATIONALE: Layout = {
  columns: ['nom_voie', 'numero', 'rep', 'code_postal', 'nom_commune', 'lon', 'lat'],
  locate: (row) =>
    row('lat') ? { lat: numberCell(row, 'lat'), lng: numberCell(row, 'lon') } : undefined,
  describe: (row) => ({
    street: textCell(row, 'nom_voie'),
    house:
      row('numero') === UNNUMBERED_IN_FRANCE
        ? undefined
        : houseOf(row('numero') + textCell(row, 'rep')),
    postcode: row('code_postal') ? textCell(row, 'code_postal').padStart(5, '0') : null,
    locality: textCell(row, 'nom_commune'),
    commune: textCell(row, 'nom_commune'),
  }),
};

/** The region's rows of swisstopo's building addresses, or of France's Base Adresse Nationale. */
export async function readAddressFile(file: string, report: Report): Promise<AddressRow[]> {
  const name = path.basename(file);
  const table = { name, bytes: (await stat(file)).size, open: async () => createReadStream(file) };
  const isFrench = await findHeader(table, BASE_ADRESSE_NATIONALE.columns[0]);
  const layout = isFrench ? BASE_ADRESSE_NATIONALE : SWISSTOPO;

  const rows: AddressRow[] = [];
  await readTable(table, layout.columns, report, (row) => {
    const point = layout.locate(row);
    if (point && isInRegion(point)) rows.push({ ...point, ...layout.describe(row) });
  });
  if (rows.length === 0) throw new Error(`${name} has no address in ${REGION_NAME}.`);
  report(`${name}: ${rows.length} addresses in the region`);
  return rows;
}
