import { type AgeBand } from '@balise/contract/age';

import { type AnswerValue } from '@/models/assessment';

import {
  ADULT,
  CHILD,
  FIRST_AID_IDS,
  only,
  type Prose,
  type Sign,
  textFor,
} from './content/define';
import { MEASURES } from './content/measures';
import { isBodyTemperature } from './temperature';
import { type Question } from './types';

const MAX_SIGNS_PER_SCREEN = 5;

// Neighbouring screens get different headings, so that the change is seen and announced.
export const SIGN_HEADINGS: [Prose, Prose] = [
  [
    only(ADULT, 'Avez-vous l’un de ces signes ?'),
    only(CHILD, 'Votre enfant a-t-il l’un de ces signes ?'),
  ],
  [
    only(ADULT, 'Et l’un de ces signes ?'),
    only(CHILD, 'Et l’un de ces signes, chez votre enfant ?'),
  ],
];
export const SITUATION_HEADINGS: [Prose, Prose] = [
  [
    only(ADULT, 'L’un de ces cas vous concerne-t-il ?'),
    only(CHILD, 'L’un de ces cas concerne-t-il votre enfant ?'),
  ],
  [
    only(ADULT, 'Êtes-vous dans l’un de ces cas ?'),
    only(CHILD, 'Votre enfant est-il dans l’un de ces cas ?'),
  ],
];

function precedence({ aid, line }: Sign): number {
  return aid ? FIRST_AID_IDS.indexOf(aid) : FIRST_AID_IDS.length + (line ? 0 : 1);
}

/** Even screens. People tap the first sign that fits, so those with first aid or a line lead. */
export function splitIntoScreens<S extends Sign>(signs: readonly S[]): S[][] {
  const count = Math.ceil(signs.length / MAX_SIGNS_PER_SCREEN);
  const edge = (screen: number) => Math.ceil((screen * signs.length) / count);
  return Array.from({ length: count }, (_, screen) =>
    signs
      .slice(edge(screen), edge(screen + 1))
      .sort((a, b) => precedence(a) - precedence(b) || signs.indexOf(a) - signs.indexOf(b))
  );
}

/** A list of signs, or a yes/no question for a lone one. */
export function signQuestion(
  id: string,
  heading: Prose,
  signs: readonly Sign[],
  ageBand: AgeBand
): Question {
  const [first] = signs;
  if (first && signs.length === 1) {
    return {
      id: first.id,
      type: 'yesno',
      text: textFor(first.question ?? `${first.text}\u00a0?`, ageBand),
      hint: first.hint && textFor(first.hint, ageBand),
    };
  }
  const options = signs.map((sign) => ({ value: sign.id, label: sign.text }));
  return { id, type: 'signs', text: textFor(heading, ageBand), options };
}

export function measureQuestions(ageBand: AgeBand): Question[] {
  return MEASURES.map((measure) => {
    const wording = { text: textFor(measure.text, ageBand), hint: textFor(measure.hint, ageBand) };
    if (measure.type === 'scale') return { ...measure, ...wording };
    const options = measure.options.map(({ value, label }) => ({ value, label }));
    return { ...measure, ...wording, options };
  });
}

export function accepts(question: Question, value: AnswerValue): boolean {
  if ('options' in question && question.options.some((option) => option.value === value))
    return true;
  switch (question.type) {
    case 'yesno':
      return typeof value === 'boolean';
    case 'signs':
      return value === false;
    case 'scale':
      return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= 10;
    case 'fever':
      return typeof value === 'number' && isBodyTemperature(value);
    case 'choice':
      return false;
  }
}
