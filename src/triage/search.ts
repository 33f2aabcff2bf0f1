import { foldText } from '@balise/contract/text';

import { type Complaint } from './content/define';

const FILLERS = new Set(
  'a ai au aux avec c ce d dans de depuis des du elle en est et fait il j je l la le les m ma me mes mon n ne on ou par pour qu que qui s sa se ses son suis sur tres un une y'.split(
    ' '
  )
);
// These say who or how, not what: they only break ties.
const VAGUE = new Set(
  'mal maux douleur probleme bebe enfant fil fille pas plus trop coup'.split(' ')
);

const singular = (word: string) =>
  word.length > 3 && word !== 'plus' ? word.replace(/s$/, '') : word;
const split = (text: string) => foldText(text).match(/[a-z0-9]+/g) ?? [];
const meaningful = (words: string[]) => words.filter((word) => !FILLERS.has(word)).map(singular);

const phraseCache = new Map<Complaint, string[][]>();

function phrasesOf(complaint: Complaint): string[][] {
  const phrases =
    phraseCache.get(complaint) ??
    `${complaint.label},${complaint.synonyms}`
      .split(',')
      .map((phrase) => meaningful(split(phrase)));
  phraseCache.set(complaint, phrases);
  return phrases;
}

function likeness(typed: string, known: string, stillTyping: boolean): number {
  if (typed === known) return 1;
  if (known.length >= 4 && typed.startsWith(known) && typed.length <= known.length + 2) return 0.8;
  return known.startsWith(typed) && (stillTyping || typed.length >= 5) ? 0.6 : 0;
}

/** A lone filler may be the start of a word, as « de » is of « dent ». */
export function searchWords(typed: string): string[] {
  const words = split(typed);
  return words.length === 1 ? words.map(singular) : meaningful(words);
}

/** How well typed words name a complaint; 0 when they do not. A whole phrase beats a part. */
export function relevance(complaint: Complaint, words: string[]): number {
  const scores = phrasesOf(complaint).map((phrase, rank) => {
    const unmatched = new Set(phrase);
    let score = 0;
    words.forEach((word, index) => {
      // « mal » nearly always opens « mal à… », and is not the start of « malaise ».
      const stillTyping = index === words.length - 1 && word !== 'mal';
      const known = [...unmatched].find((candidate) => likeness(word, candidate, stillTyping));
      if (!known) return;
      unmatched.delete(known);
      score += likeness(word, known, stillTyping) * (VAGUE.has(known) ? 0.1 : 1);
    });
    const matched = phrase.length - [...unmatched].filter((word) => !VAGUE.has(word)).length;
    // Earlier phrases, the label first, win ties.
    return score && (score * matched) / phrase.length / (1 + rank / 1000);
  });
  return Math.max(...scores);
}
