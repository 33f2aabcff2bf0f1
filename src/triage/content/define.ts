import { type AgeBand } from '@balise/contract/age';

import { type Guidance } from '../types';
import { type Source } from './sources';

export type Ages = readonly AgeBand[];

export const BABY: Ages = ['0-1'];
export const UNDER_6: Ages = ['0-1', '1-5'];
export const UNDER_12: Ages = ['0-1', '1-5', '6-11'];
export const CHILD: Ages = ['0-1', '1-5', '6-11', '12-15'];
export const CHILD_FROM_1: Ages = ['1-5', '6-11', '12-15'];
export const FROM_1: Ages = ['1-5', '6-11', '12-15', 'adult'];
export const FROM_6: Ages = ['6-11', '12-15', 'adult'];
export const FROM_12: Ages = ['12-15', 'adult'];
export const ADULT: Ages = ['adult'];

/** The most pressing first, which is also the order of their signs on a screen. */
export const FIRST_AID_IDS = [
  'unconscious',
  'choking',
  'bleeding',
  'anaphylaxis',
  'seizure',
  'eye-rinse',
  'skin-rinse',
  'electric',
  'burn',
  'low-sugar',
  'poison',
  'crisis',
  'spine',
  'birth',
  'cooling',
  'warming',
  'snake',
  'battery',
  'sit-up',
  'lie-down',
  'stroke',
  'embedded',
  'nosebleed',
  'tooth',
  'bite',
  'assault',
  'contagious',
] as const;
export type FirstAidId = (typeof FIRST_AID_IDS)[number];

export type SituationId =
  | 'sent-by-doctor'
  | 'under-3-months'
  | 'pregnant'
  | 'weak-immunity'
  | 'blood-thinner'
  | 'chronic-illness'
  | 'over-65'
  | 'over-75';

/** What a sign or a complaint brings to the result beside its level. */
export interface Pointers {
  aid?: FirstAidId;
  line?: 'poison' | 'distress' | 'police';
  specialty?: NonNullable<Guidance['specialty']>;
}

/** Worded without a person, so that a patient, a parent and a nurse read the same text. */
export interface Sign extends Pointers {
  id: string;
  text: string;
  source: Source;
  ages?: Ages;
  /** The wording when it stands alone as a yes/no question. */
  question?: Prose;
  hint?: Prose;
}

interface Sentence {
  text: string;
  ages: Ages;
}

/** Sentences, of which some are for certain ages only. */
export type Prose = string | Sentence | readonly Prose[];

export interface ComplaintAdvice {
  /** Levels 1 and 2: what to note or bring. It must hold for an unconscious patient too. */
  prepare: Prose;
  /** Level 2. */
  onTheWay: Prose;
  /** Levels 1 and 2. */
  avoidUrgent: Prose;
  /** Level 3: whom to call, when it is not the usual doctor. */
  contact?: Prose;
  /** Levels 3 and 4. */
  care: Prose;
  avoid: Prose;
  /** What moves levels 2, 3 and 4 up. */
  callIf: Prose;
  emergencyIf: Prose;
  /** Left out by a complaint that never ends at level 4. */
  consultIf?: Prose;
}

export interface Complaint extends Pointers {
  code: string;
  label: string;
  /** Everyday words and phrases, separated by commas. */
  synonyms: string;
  ages?: Ages;
  /** Level-1 flags, beside those asked of everyone. */
  call: readonly Sign[];
  /** Level-2 flags. */
  emergency: readonly Sign[];
  /** "Consult today" signs. */
  today?: readonly Sign[];
  /** The complaint is itself a "consult today" sign, and this is the reason given. */
  alwaysConsult?: Prose;
  /** Lasting longer than this is a "consult today" sign. */
  consultAfterDays?: 2 | 7 | 21;
  /** A pain score at or above this threshold, for 6 hours or more, is a "consult today" sign. */
  consultFromPain?: number;
  /** A temperature at or above this threshold is a "consult today" sign. */
  consultFromFeverC?: 38 | 39;
  /** The level that a situation gives on its own; at 4 it counts only with a fever. */
  situations?: Partial<Record<SituationId, 2 | 3 | 4>>;
  /** A situation that goes without asking. */
  implies?: SituationId;
  advice: ComplaintAdvice;
}

export function sign(
  id: string,
  text: string,
  source: Source,
  more?: Omit<Sign, 'id' | 'text' | 'source'>
): Sign {
  return { id, text, source, ...more };
}

export function only(ages: Ages, text: string): Prose {
  return { ages, text };
}

export function suits(item: { ages?: Ages }, ageBand: AgeBand): boolean {
  return item.ages?.includes(ageBand) ?? true;
}

export function sentencesFor(prose: Prose, ageBand: AgeBand): string[] {
  if (typeof prose === 'string') return [prose];
  if ('text' in prose) return suits(prose, ageBand) ? [prose.text] : [];
  return prose.flatMap((part) => sentencesFor(part, ageBand));
}

export function textFor(prose: Prose, ageBand: AgeBand): string {
  return sentencesFor(prose, ageBand).join(' ');
}
