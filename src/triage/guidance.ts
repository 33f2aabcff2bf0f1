import { type AgeBand, type PatientType } from '@balise/contract/age';

import { type Assessment } from '@/models/assessment';
import { type HelpLineId } from '@/models/help-line';

import { findComplaint, requireComplaint } from './complaint';
import { adviceAt } from './content/advice-by-level';
import { GENERAL_ADVICE } from './content/care';
import {
  type Complaint,
  type Pointers,
  sentencesFor,
  type Sign,
  suits,
  textFor,
  UNDER_6,
} from './content/define';
import { FIRST_AID } from './content/first-aid';
import { OPENING_SIGNS, VITAL } from './content/signs/vital';
import { pathOf } from './path';
import { recordedSigns } from './recorded-signs';
import { type Check, type FirstAid, type Guidance } from './types';

const unique = <T>(items: T[]) => [...new Set(items)];

function firstAidOf(signs: Sign[], complaint: Complaint | undefined, ageBand: AgeBand): FirstAid[] {
  return unique([...signs, complaint].flatMap((item) => item?.aid ?? [])).map((id) => {
    const [title, ...steps] = FIRST_AID[id];
    return { id, title, steps: sentencesFor(steps, ageBand) };
  });
}

function getHelpLines({ line }: Pointers, ageBand: AgeBand): HelpLineId[] {
  if (line !== 'distress') return line ? [line] : [];
  if (ageBand === 'adult') return ['distress', 'psychiatry'];
  // Under 6 the caller in distress is the parent, whom the youth line does not serve.
  if (UNDER_6.includes(ageBand)) return ['distress'];
  return ['youth', 'distress'];
}

/** An assessment whose complaint no longer exists gets the general advice for its level. */
export function guidanceFor(assessment: Assessment): Guidance {
  const { ageBand, level } = assessment;
  const complaint = findComplaint(assessment.complaintCode);
  const signs = recordedSigns(assessment);
  const pointers: Pointers[] = complaint ? [...signs, complaint] : signs;
  const lines = pointers.flatMap((pointer) => getHelpLines(pointer, ageBand));
  if (level === 3) lines.push('onCall');
  const advice = adviceAt(level, complaint?.advice ?? GENERAL_ADVICE);

  return {
    advice: {
      id: `${complaint?.code ?? 'general'}-${level}`,
      doText: textFor(advice.do, ageBand),
      avoidText: textFor(advice.avoid, ageBand),
      returnIfText: textFor(advice.returnIf, ageBand),
    },
    firstAid: firstAidOf(signs, complaint, ageBand),
    helpLines: level === 1 ? [] : unique(lines),
    specialty: pointers.find(({ specialty }) => specialty)?.specialty ?? null,
  };
}

/** First aid that cannot wait, from the complaint and the answers so far. */
export function firstAidFor(check: Check): FirstAid[] {
  // Nothing draws the eye from the two questions on consciousness and breathing.
  const opened = check.answers.length >= OPENING_SIGNS.length;
  const complaint = opened ? requireComplaint(check.complaintCode) : undefined;
  return firstAidOf(pathOf(check).found, complaint, check.ageBand);
}

/** The level-1 signs shown to someone who announces without an assessment. */
export function lifeThreats(patientType: PatientType): string[] {
  return [...OPENING_SIGNS, ...Object.values(VITAL)]
    .filter((sign) => patientType === 'child' || suits(sign, 'adult'))
    .map(({ text }) => text);
}
