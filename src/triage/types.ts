import { type AgeBand } from '@balise/contract/age';

import { type AnswerItem } from '@/models/assessment';
import { type HelpLineId } from '@/models/help-line';

/** A questionnaire under way. */
export interface Check {
  ageBand: AgeBand;
  complaintCode: string;
  answers: AnswerItem[];
}

export interface Option {
  value: string;
  label: string;
}

/** One screen, worded for this patient. */
export type Question = { id: string; text: string; hint?: string } & (
  | { type: 'yesno' } // true or false
  | { type: 'signs'; options: Option[] } // an option's value, or false for none
  | { type: 'choice'; options: Option[] } // an option's value
  | { type: 'scale' } // 0 to 10
  | { type: 'fever'; options: Option[] } // degrees Celsius, or an option's value
);

export interface FirstAid {
  id: string;
  title: string;
  steps: string[];
}

export interface Advice {
  id: string;
  doText: string;
  avoidText: string;
  /**
   * Stands under « Appelez le 144 si » at level 2, « Allez aux urgences si » at level 3 and
   * « Consultez si » at level 4. At level 1 it stands under « Rappelez le 144 si ».
   */
  returnIfText: string;
}

/** What the Result shows beside an assessment's level and reasons. */
export interface Guidance {
  advice: Advice;
  firstAid: FirstAid[];
  /** The most relevant first; none at level 1. */
  helpLines: HelpLineId[];
  /** The service that the complaint or an answer points to. */
  specialty: 'maternity' | 'ophthalmology' | null;
}
