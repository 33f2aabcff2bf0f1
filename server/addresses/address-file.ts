import type { Point } from '@balise/contract/travel';
import proj4 from 'proj4';

import { readDecimal, readInteger, readText } from '../geodata/cells';
import { isInRegion, REGION, REGION_NAME } from '../geodata/region';
import {
  findHeader,
  openTableFile,
  readTable,
  type Report,
  type Row,
  type TableFile,
} from '../geodata/table';
import type { AddressRow } from './places';

/** EPSG:2056 (LV95). */
export const swissGrid = proj4(
  '+proj=somerc +lat_0=46.9524055555556 +lon_0=7.43958333333333 +k_0=1 +x_0=2600000 +y_0=1200000 ' +
    '+ellps=bessel +towgs84=674.374,15.056,405.346 +units=m'
);
const [REGION_MAX_EASTING = 0] = swissGrid.forward([REGION.east, REGION.north]);

// The Base Adresse Nationale's `numero` for an address that has none.
const FRENCH_NO_NUMBER = 99_999;

interface AddressFormat {
  columns: [string, ...string[]];
  /** Returns undefined for a row to skip. */
  readPoint(row: Row): Point | undefined;
  readFields(row: Row): Omit<AddressRow, keyof Point>;
}

/** Reads `12`, `12a` or `31.1`. Returns undefined if the cell does not start with a digit. */
function readSwissHouseNumber(row: Row): AddressRow['house'] {
  const [, digits, suffix = ''] = /^(\d{1,5})(\D.*)?$/.exec(readText(row, 'adr_number')) ?? [];
  if (!digits) return undefined;
  const isSpreadsheetNumber = /^([.,]0|[,'’\s]\d{3})$/.test(suffix);
  if (isSpreadsheetNumber) return { number: readInteger(row, 'adr_number'), suffix: '' };
  return { number: Number(digits), suffix: suffix.replaceAll(' ', '').toLowerCase() };
}

function readFrenchHouseNumber(row: Row): AddressRow['house'] {
  const number = row('numero') ? readInteger(row, 'numero') : FRENCH_NO_NUMBER;
  if (number === FRENCH_NO_NUMBER) return undefined;
  return { number, suffix: readText(row, 'rep').toLowerCase() };
}

// Official names disambiguate with the canton: « Carouge GE », « Carouge (GE) ».
const stripCanton = (name: string) => name.replace(/ \(?(GE|VD)\)?$/, '');

const SWISSTOPO: AddressFormat = {
  columns: ['stn_label', 'adr_number', 'zip_label', 'adr_easting', 'adr_northing'],
  readPoint(row) {
    const hasCoordinates = row('adr_easting') || row('adr_northing');
    if (!hasCoordinates || /^planned$/i.test(row('adr_status'))) return undefined;
    const [easting, northing] = [readDecimal(row, 'adr_easting'), readDecimal(row, 'adr_northing')];
    if (easting < 2.4e6 || easting > 2.9e6 || northing < 1e6 || northing > 1.4e6) {
      throw new Error(`${easting}, ${northing} is not a Swiss position in EPSG:2056 (LV95).`);
    }
    // Skips the costly projection for most of the national file.
    if (easting > REGION_MAX_EASTING) return undefined;
    const [lng = 0, lat = 0] = swissGrid.inverse([easting, northing]);
    return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
  },
  readFields(row) {
    const [, postcode, locality] = /^(\d{4,5}) (.+)$/.exec(readText(row, 'zip_label')) ?? [];
    if (!postcode || !locality) {
      throw new Error(`zip_label "${row('zip_label')}" is not a postcode and a locality.`);
    }
    return {
      street: readText(row, 'stn_label'),
      house: readSwissHouseNumber(row),
      postcode,
      locality: stripCanton(locality),
      commune: stripCanton(readText(row, 'com_name') || locality),
    };
  },
};

const BASE_ADRESSE_NATIONALE: AddressFormat = {
  columns: ['nom_voie', 'numero', 'rep', 'code_postal', 'nom_commune', 'lon', 'lat'],
  readPoint(row) {
    if (!row('lat') && !row('lon')) return undefined;
    return { lat: readDecimal(row, 'lat'), lng: readDecimal(row, 'lon') };
  },
  readFields: (row) => ({
    street: readText(row, 'nom_voie'),
    house: readFrenchHouseNumber(row),
    postcode: row('code_postal') ? String(readInteger(row, 'code_postal')).padStart(5, '0') : null,
    locality: readText(row, 'nom_commune'),
    commune: readText(row, 'nom_commune'),
  }),
};

async function detectFormat(table: TableFile): Promise<AddressFormat> {
  if (await findHeader(table, 'stn_label')) return SWISSTOPO;
  if (await findHeader(table, 'nom_voie')) return BASE_ADRESSE_NATIONALE;
  throw new Error(
    `${table.name} has no column stn_label (swisstopo) or nom_voie (Base Adresse Nationale).`
  );
}

/** Reads the region's rows of swisstopo's building addresses or of the Base Adresse Nationale. */
export async function readAddressFile(file: string, report: Report): Promise<AddressRow[]> {
  const table = await openTableFile(file);
  const format = await detectFormat(table);

  const addresses: AddressRow[] = [];
  function collectAddress(row: Row): void {
    const point = format.readPoint(row);
    if (point && isInRegion(point)) addresses.push({ ...point, ...format.readFields(row) });
  }
  await readTable(table, format.columns, collectAddress, report);

  if (addresses.length === 0) throw new Error(`${table.name} has no address in ${REGION_NAME}.`);
  if (!addresses.some(({ street }) => street)) {
    throw new Error(`${table.name}: column ${format.columns[0]} is empty in every row.`);
  }
  report(`${table.name}: ${addresses.length} addresses in the region`);
  return addresses;
}
