import type { Address } from '@balise/contract/travel';

import type { House, Place } from './places';
import { type ExpectedWord, spellingCost } from './spelling';
import type { Numeral, TypedAddress } from './typed-address';
import { PARTICLES, STREET_TYPES, wordsOf } from './words';

const MAX_RESULTS = 5;
const LOWEST_POSTCODE = 1000;

/** In slips of the finger. */
const COST = {
  omittedParticle: 0.02,
  omittedType: 0.1,
  omittedName: 0.45,
  wrongType: 1.2,
  wrongPostcode: 0.8,
  wrongSuffix: 0.1,
  unknownNumber: 0.5,
  numberWithoutStreet: 0.9,
  /** How far behind the best a candidate is still offered. */
  margin: 1.5,
};

function streetWords(street: string): ExpectedWord[] {
  return wordsOf(street).map((text, index) => {
    if (PARTICLES.has(text)) return { text, omission: COST.omittedParticle };
    return {
      text,
      omission: index === 0 && STREET_TYPES.has(text) ? COST.omittedType : COST.omittedName,
    };
  });
}

function expectedWords({ street, locality, commune, postcode }: Place): ExpectedWord[] {
  const optional = (names: string[]) =>
    [...new Set(names)].flatMap(wordsOf).map((text) => ({ text, omission: 0 }));
  // People write « Genève » for anywhere in the canton.
  const canton = !postcode || postcode.startsWith('12') ? ['Genève'] : [];
  if (!street) return [...streetWords(locality), ...optional(canton)];
  return [
    ...optional([locality]),
    ...streetWords(street),
    ...optional([locality, commune, ...canton]),
  ];
}

function wordsCost({ spellings, core }: TypedAddress, place: Place): number {
  if (spellings[0].length === 0) return 0;
  const expected = expectedWords(place);
  const forms = new Set(spellings.map((words) => words.join('')));
  const cost = Math.min(...[...forms].map((form) => spellingCost(form, expected)));
  if (cost <= COST.wrongType) return cost;
  return Math.min(cost, spellingCost(core.join(''), expected) + COST.wrongType);
}

function closestHouse({ number, suffix }: Numeral, houses: House[]): House | undefined {
  const gap = (house: House) =>
    Math.abs(house.number - number) + (house.suffix === suffix ? 0 : 0.5);
  return houses.toSorted((a, b) => gap(a) - gap(b) || a.suffix.localeCompare(b.suffix))[0];
}

function judge(typed: TypedAddress, place: Place) {
  const numerals = [...typed.numerals];
  const take = (isWanted: (number: number) => boolean) => {
    const index = numerals.findIndex(({ number }) => isWanted(number));
    return index < 0 ? undefined : numerals.splice(index, 1)[0];
  };
  for (const figure of place.street?.match(/\d+/g) ?? [])
    take((number) => number === Number(figure));
  take((number) => number === Number(place.postcode ?? NaN));
  // In rural France a house number counts metres, and can look like a postcode.
  const isHouse = (number: number) => place.houses.some((house) => house.number === number);
  const wrongPostcode = take((number) => number >= LOWEST_POSTCODE && !isHouse(number));

  const spelling = wordsCost(typed, place);
  const [wanted] = numerals;
  const house = wanted && closestHouse(wanted, place.houses);
  // A number that does not exist gives the street, at the nearest number, and is not in the label.
  const isFound = house && house.number === wanted.number;
  let cost = spelling + (wrongPostcode ? COST.wrongPostcode : 0);
  if (isFound) cost += house.suffix === wanted.suffix ? 0 : COST.wrongSuffix;
  else if (wanted) cost += place.street ? COST.unknownNumber : COST.numberWithoutStreet;

  const street = isFound ? `${place.street} ${house.number}${house.suffix}` : place.street;
  const town = [place.postcode, place.locality].filter(Boolean).join(' ');
  const { lat, lng } = house ?? place;
  const address: Address = { label: street ? `${street}, ${town}` : town, lat, lng };
  return { address, cost, spelling, isNearNumber: Number(house !== undefined), size: place.size };
}

/** The candidates worth offering, best first. */
export function rankPlaces(typed: TypedAddress, places: Place[]) {
  const tolerance = COST.wrongType + Math.max(1.1, typed.core.join('').length / 4);
  const judged = places
    .map((place) => judge(typed, place))
    .filter(({ spelling }) => spelling <= tolerance)
    .sort(
      (a, b) =>
        a.cost - b.cost ||
        b.isNearNumber - a.isNearNumber ||
        b.size - a.size ||
        a.address.label.localeCompare(b.address.label)
    );
  const limit = (judged[0]?.cost ?? 0) + COST.margin;
  return judged.filter(({ cost }) => cost <= limit).slice(0, MAX_RESULTS);
}
