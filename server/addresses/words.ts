import { foldText } from '@balise/contract/text';

const ABBREVIATIONS = new Map(
  Object.entries({
    allee: 'all',
    avenue: 'av ave',
    boulevard: 'bd bld blvd boul bvd',
    chemin: 'ch che chem',
    docteur: 'dr',
    general: 'gal',
    grand: 'gd',
    impasse: 'imp',
    petit: 'pt',
    place: 'pl',
    promenade: 'prom',
    route: 'rt rte',
    rue: 'r',
    saint: 'st',
    sainte: 'ste',
    square: 'sq',
  }).flatMap(([word, forms]) => forms.split(' ').map((form) => [form, word] as const))
);

const setOf = (words: string) => new Set(words.split(' '));

export const STREET_TYPES = setOf(
  'allee avenue boulevard carrefour chemin cours esplanade impasse parc passage passerelle place ' +
    'pont promenade quai rampe route rue ruelle sentier square voie'
);
export const PARTICLES = setOf('a au aux d de des du en et l la le les sur');

export const splitWords = (text: string): string[] => foldText(text).match(/\p{L}+/gu) ?? [];

export const spellOut = (words: string[]) => words.map((word) => ABBREVIATIONS.get(word) ?? word);

export const wordsOf = (text: string) => spellOut(splitWords(text));

/** What tells a name from others: « Rue de la Servette » gives « servette ». */
export function coreWords(words: string[]): string[] {
  const named = words.filter((word) => !PARTICLES.has(word));
  const core = named.filter((word) => !STREET_TYPES.has(word));
  return core.length > 0 ? core : named.slice(-1);
}

const MIN_SLIP_LETTERS = 3;

/** Two texts that are one slip apart share a key: the text itself, or the text less one letter. */
export function slipKeys(text: string): string[] {
  if (text.length < MIN_SLIP_LETTERS) return [text];
  const letters = [...text];
  return [text, ...letters.map((_, index) => letters.toSpliced(index, 1).join(''))];
}
