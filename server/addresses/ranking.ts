import type { Address } from '@balise/contract/travel';

import type { House, Place } from './places';
import { type ExpectedWord, spellingCost } from './spelling';
import type { Numeral, TypedAddress } from './typed-address';
import { PARTICLES, STREET_TYPES, wordsOf } from './words';

const MAX_RESULTS = 5;
const MIN_POSTCODE = 1000;
// A candidate is dropped if its cost exceeds the best one's by more than this.
const MAX_COST_GAP = 1.5;

/** The unit is one edit: a letter inserted, deleted, replaced or transposed. */
const COST = {
  omittedParticle: 0.02,
  omittedType: 0.1,
  omittedName: 0.45,
  wrongType: 1.2,
  wrongPostcode: 0.8,
  wrongSuffix: 0.1,
  unknownNumber: 0.5,
  numberWithoutStreet: 0.9,
};

function getNameWords(name: string): ExpectedWord[] {
  return wordsOf(name).map((text, index) => {
    if (PARTICLES.has(text)) return { text, omission: COST.omittedParticle };
    if (index === 0 && STREET_TYPES.has(text)) return { text, omission: COST.omittedType };
    return { text, omission: COST.omittedName };
  });
}

function getOptionalWords(...names: string[]): ExpectedWord[] {
  return [...new Set(wordsOf(names.join(' ')))].map((text) => ({ text, omission: 0 }));
}

// Users type « Genève » for any locality of the canton.
function getRegionNames(postcode: string | null): string {
  if (postcode?.length === 5) return 'France';
  return !postcode || postcode.startsWith('12') ? 'Genève GE VD Suisse' : 'VD Suisse';
}

function getExpectedWords({ street, locality, commune, postcode }: Place): ExpectedWord[] {
  const regionNames = getRegionNames(postcode);
  if (!street) return [...getNameWords(locality), ...getOptionalWords(regionNames)];
  return [
    ...getOptionalWords(locality),
    ...getNameWords(street),
    ...getOptionalWords(locality, commune, regionNames),
  ];
}

function getTextCost({ spellings, core }: TypedAddress, place: Place): number {
  if (spellings[0].length === 0) return 0;
  const expectedWords = getExpectedWords(place);
  const forms = new Set(spellings.map((words) => words.join('')));
  const cost = Math.min(...[...forms].map((form) => spellingCost(form, expectedWords)));
  if (cost <= COST.wrongType) return cost;
  return Math.min(cost, spellingCost(core.join(''), expectedWords) + COST.wrongType);
}

/** Sets aside the `numerals` that are part of the street's name or a postcode. */
function classifyNumerals(numerals: Numeral[], { street, postcode, houses }: Place) {
  const remaining = [...numerals];
  function removeFirst(predicate: (number: number) => boolean): boolean {
    const index = remaining.findIndex(({ number }) => predicate(number));
    if (index >= 0) remaining.splice(index, 1);
    return index >= 0;
  }

  for (const digits of street?.match(/\d+/g) ?? []) {
    removeFirst((number) => number === Number(digits));
  }
  if (postcode) removeFirst((number) => number === Number(postcode));
  // In rural France a house number is a distance in metres, and can have four digits.
  const hasWrongPostcode = removeFirst(
    (number) => number >= MIN_POSTCODE && !houses.some((house) => house.number === number)
  );
  return { houseNumber: remaining[0], hasWrongPostcode };
}

function findClosestHouse({ number, suffix }: Numeral, houses: House[]): House | undefined {
  const getDistance = (house: House) =>
    Math.abs(house.number - number) + (house.suffix === suffix ? 0 : 0.5);
  return houses.toSorted(
    (a, b) => getDistance(a) - getDistance(b) || a.suffix.localeCompare(b.suffix)
  )[0];
}

function getHouseCost(
  houseNumber: Numeral | undefined,
  house: House | undefined,
  place: Place
): number {
  if (!houseNumber) return 0;
  if (!place.street) return COST.numberWithoutStreet;
  if (house?.number !== houseNumber.number) return COST.unknownNumber;
  return house.suffix === houseNumber.suffix ? 0 : COST.wrongSuffix;
}

function formatLabel({ street, postcode, locality }: Place, house: House | undefined): string {
  const town = postcode ? `${postcode} ${locality}` : locality;
  if (!street) return town;
  return house ? `${street} ${house.number}${house.suffix}, ${town}` : `${street}, ${town}`;
}

function scorePlace(typed: TypedAddress, place: Place) {
  const { houseNumber, hasWrongPostcode } = classifyNumerals(typed.numerals, place);
  const house = houseNumber && findClosestHouse(houseNumber, place.houses);
  const textCost = getTextCost(typed, place);
  const postcodeCost = hasWrongPostcode ? COST.wrongPostcode : 0;

  // An unknown number gets the closest number's coordinates, and a label without a number.
  const label = formatLabel(place, house?.number === houseNumber?.number ? house : undefined);
  const { lat, lng } = house ?? place;
  return {
    address: { label, lat, lng } satisfies Address,
    cost: textCost + postcodeCost + getHouseCost(houseNumber, house, place),
    textCost,
    hasCloseHouse: house !== undefined,
    addressCount: place.size,
  };
}

/** Returns at most MAX_RESULTS matches for `typed` among `places`, lowest cost first. */
export function rankPlaces(typed: TypedAddress, places: Place[]) {
  const maxTextCost = COST.wrongType + Math.max(1.1, typed.core.join('').length / 4);
  const candidates = places
    .map((place) => scorePlace(typed, place))
    .filter(({ textCost }) => textCost <= maxTextCost)
    .sort(
      (a, b) =>
        a.cost - b.cost ||
        Number(b.hasCloseHouse) - Number(a.hasCloseHouse) ||
        b.addressCount - a.addressCount ||
        a.address.label.localeCompare(b.address.label)
    );
  const maxCost = (candidates[0]?.cost ?? 0) + MAX_COST_GAP;
  return candidates.filter(({ cost }) => cost <= maxCost).slice(0, MAX_RESULTS);
}
