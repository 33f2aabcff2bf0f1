import { foldText } from '@balise/contract/text';

import { coreWords, PARTICLES, slipKeys, spellOut, splitWords, STREET_TYPES } from './words';

const MAX_WORDS = 12;
const MAX_NUMERALS = 4;
const MAX_NAME_WORDS = 4;

// « 12 », « 12a », « 12 B », « 12 bis », « 31.1 », but not the « d » of « 4 d'Italie ».
const NUMERAL = /(\d{1,5})(\.\d{1,2}\b|[ -]?(?:bis|ter|quater|[a-j])\b(?!['’])|[k-z]\b)?/g;
// The prefixes of « CH-1205 » and « n° 12 ».
const NUMBER_PREFIX = /\b(?:ch|f)[ -]*(?=\d{4})|\b(?:n[°ºo]|numero)\.? *(?=\d)/g;

export interface Numeral {
  number: number;
  suffix: string;
}

export interface TypedAddress {
  /** The words as typed, then with abbreviations expanded. */
  spellings: [string[], string[]];
  /** The words without street types and particles. */
  core: string[];
  /** House numbers, postcodes and the digits in a name such as « Rue du 31-Décembre ». */
  numerals: Numeral[];
}

export function parseTypedAddress(text: string): TypedAddress {
  const numerals: Numeral[] = [];
  const letters = foldText(text.normalize().replace(/ à /g, ' '))
    .replace(NUMBER_PREFIX, ' ')
    .replace(NUMERAL, (_, digits: string, suffix = '') => {
      numerals.push({ number: Number(digits), suffix: suffix.replace(/[ -]/, '') });
      return ' ';
    });
  const typed = splitWords(letters).slice(0, MAX_WORDS);
  const words = spellOut(typed);
  return {
    spellings: [typed, words],
    core: coreWords(words),
    numerals: numerals.slice(0, MAX_NUMERALS),
  };
}

/** Each sequence of up to MAX_NAME_WORDS consecutive `words`, concatenated. */
function getNgrams(words: string[]): string[] {
  const ngrams: string[] = [];
  for (const start of words.keys()) {
    let ngram = '';
    for (const word of words.slice(start, start + MAX_NAME_WORDS)) {
      ngram += word;
      ngrams.push(ngram);
    }
  }
  return ngrams;
}

/** Recovers a name after a missed space: « rhone » from « durhone ». */
function stripGenericPrefixes(word: string): string[] {
  return [...PARTICLES, ...STREET_TYPES]
    .filter((prefix) => word.startsWith(prefix))
    .map((prefix) => word.slice(prefix.length));
}

/** The `address_keys` of every part of the query that may be a name or a postcode. */
export function getLookupKeys({ spellings, core, numerals }: TypedAddress): string[] {
  const names = [...getNgrams(core), ...core.flatMap(stripGenericPrefixes)];
  // A street type can also be the name, as in « Rue du Parc ».
  const streetTypes = spellings[1].filter((word) => STREET_TYPES.has(word));
  const postcodes = numerals.map(({ number }) => String(number));
  return [...new Set([...names.flatMap(slipKeys), ...streetTypes, ...postcodes])];
}
