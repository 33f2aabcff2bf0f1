import { type AgeBand, type PatientType } from '@balise/contract/age';

/** 1 call 144, 2 go to emergency, 3 consult today, 4 self-care. */
export type Level = 1 | 2 | 3 | 4;

export type AnswerValue = boolean | number | string;

export interface AnswerItem {
  questionId: string;
  value: AnswerValue;
}

export interface Assessment {
  id: string;
  createdAt: string;
  contentVersion: string;
  patientType: PatientType;
  ageBand: AgeBand;
  complaintCode: string;
  answers: AnswerItem[];
  /** Absent, like duration and fever, when a level-1 sign ended the questionnaire first. */
  painScore?: number;
  durationHours?: number;
  feverC?: number;
  level: Level;
  adviceId: string;
  /** Kept as worded at the time, so that a saved result outlives changes to the questions. */
  reasons: string[];
  saved: boolean;
}
