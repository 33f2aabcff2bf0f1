import { foldText } from '@balise/contract/text';

import { coreWords, slipKeys, spellOut, splitWords } from './words';

const MAX_WORDS = 12;
const MAX_NUMERALS = 4;
const MAX_NAME_WORDS = 4;

// « 12 », « 12a », « 12 B », « 12 bis », « 31.1 », but not the « d » of « 4 d'Italie ».
const NUMERAL = /(\d{1,5})(\.\d{1,2}\b|[ -]?(?:bis|ter|quater|[a-j])\b(?!['’])|[k-z]\b)?/g;
// A country, a canton, « n° » and « à », none of which tells two addresses apart.
const NOISE =
  /\b(?:ch|f)[ -]*(?=\d{4})|\b(?:n[°ºo]|numero)\.? *(?=\d)|(?<!\bde)[ ,(]+(?:ge|vd|suisse|france)\)?(?=[ ,]*(?:suisse)? *$)/g;

export interface Numeral {
  number: number;
  suffix: string;
}

export interface TypedAddress {
  /** As typed, and with abbreviations spelt out. */
  spellings: [string[], string[]];
  core: string[];
  /** House numbers, postcodes and the figures of a name such as « Rue du 31-Décembre ». */
  numerals: Numeral[];
}

export function parseTypedAddress(text: string): TypedAddress {
  const numerals: Numeral[] = [];
  const letters = foldText(text.normalize().replace(/ à /g, ' '))
    .replace(NOISE, ' ')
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

/** Any run of the words may be the name, the others being a locality or a mistyped « rue de ». */
export function lookupKeys({ core, numerals }: TypedAddress): string[] {
  const runs = core.flatMap((_, start) =>
    core.slice(start, start + MAX_NAME_WORDS).map((_, last, run) => run.slice(0, last + 1).join(''))
  );
  return [...new Set([...runs.flatMap(slipKeys), ...numerals.map(({ number }) => String(number))])];
}
