import { metersBetween } from '@balise/contract/distance';
import { foldText } from '@balise/contract/text';
import type { Point } from '@balise/contract/travel';

import type { Numeral } from './typed-address';

export interface House extends Point, Numeral {}

interface Names {
  street: string | null;
  postcode: string | null;
  locality: string;
  commune: string;
}

export interface AddressRow extends Point, Names {
  house?: Numeral;
}

/** A street within one postcode or, without a street, a locality or one of its postcodes. */
export interface Place extends Point, Names {
  /** Its number of addresses. */
  size: number;
  houses: House[];
}

type Rows = [AddressRow, ...AddressRow[]];

function groupBy(rows: AddressRow[], nameOf: (row: AddressRow) => string): Map<string, Rows> {
  const groups = new Map<string, Rows>();
  for (const row of rows) {
    const key = foldText(nameOf(row)).replace(/['’ -]+/g, ' ');
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}

// A real address rather than the mean, which may fall in the lake or far from any road.
function centreOf(rows: Rows): Point {
  const mean = (axis: keyof Point) => rows.reduce((sum, row) => sum + row[axis], 0) / rows.length;
  const middle = { lat: mean('lat'), lng: mean('lng') };
  const { lat, lng } = rows.reduce((best, row) =>
    metersBetween(row, middle) < metersBetween(best, middle) ? row : best
  );
  return { lat, lng };
}

function getStreetName(rows: Rows): Place {
  const { house, ...names } = rows[0];
  const houses = rows.flatMap(({ house, lat, lng }) => (house ? { ...house, lat, lng } : []));
  return { ...names, ...centreOf(rows), size: rows.length, houses };
}

function areaOf(rows: Rows, locality: string): Place {
  const [{ postcode }] = rows;
  return {
    street: null,
    postcode: rows.every((row) => row.postcode === postcode) ? postcode : null,
    locality,
    commune: locality,
    ...centreOf(rows),
    size: rows.length,
    houses: [],
  };
}

export function placesOf(rows: AddressRow[]): Place[] {
  const onStreets = rows.filter((row) => row.street);
  const streets = groupBy(onStreets, (row) => `${row.street}|${row.postcode}|${row.locality}`);
  const postcodes = groupBy(rows, (row) => `${row.postcode}|${row.locality}`);
  const localities = groupBy(rows, (row) => row.locality);
  const communes = [...groupBy(rows, (row) => row.commune)].filter(
    ([name]) => !localities.has(name)
  );
  const area = (group: Rows) => areaOf(group, group[0].locality);
  return [
    ...[...streets.values()].map(getStreetName),
    ...[...postcodes.values()].map(area),
    ...[...localities.values()].map(area).filter((place) => !place.postcode),
    ...communes.map(([, group]) => areaOf(group, group[0].commune)),
  ];
}
