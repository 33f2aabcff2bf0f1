import { patientTypeOf } from '@balise/contract/age';

import { type AnswerItem, type Assessment } from '@/models/assessment';

import { type RatedSign, requireComplaint } from './complaint';
import { DURATIONS, FEELS_HOT } from './content/measures';
import { CONTENT_VERSION } from './content/version';
import { answersOn, pathOf } from './path';
import { grade } from './scoring';
import { type Check } from './types';

type Verdict = Pick<Assessment, 'level' | 'reasons' | 'painScore' | 'durationHours' | 'feverC'>;

const unfinished = () => new Error('The check is unfinished: a question has no answer');

function verdictOf(check: Check, answers: AnswerItem[], found: RatedSign[]): Verdict {
  const threat = found.find((sign) => sign.level === 1);
  if (threat) return { level: 1, reasons: [threat.text] };

  const valueOf = (id: string) => answers.find(({ questionId }) => questionId === id)?.value;
  const pain = valueOf('pain');
  const fever = valueOf('fever');
  const duration = DURATIONS.find(({ value }) => value === valueOf('duration'));
  if (typeof pain !== 'number' || !duration) throw unfinished();

  const complaint = requireComplaint(check.complaintCode);
  const feverC = typeof fever === 'number' ? fever : undefined;
  const graded = grade(found, {
    ageBand: check.ageBand,
    complaint,
    pain,
    duration,
    feverC,
    feelsHot: fever === FEELS_HOT.value,
    has: (situation) => complaint.implies === situation || found.some(({ id }) => id === situation),
  });
  return { ...graded, painScore: pain, durationHours: duration.hours, feverC };
}

/** Throws on an unfinished check: a level never comes from missing answers. */
export function conclude(
  check: Check,
  { id, createdAt }: Pick<Assessment, 'id' | 'createdAt'>
): Assessment {
  const { steps, found } = pathOf(check);
  const answers = answersOn(steps);
  if (answers.length < steps.length) throw unfinished();

  const { ageBand, complaintCode } = check;
  const verdict = verdictOf(check, answers, found);
  return {
    id,
    createdAt,
    contentVersion: CONTENT_VERSION,
    patientType: patientTypeOf(ageBand),
    ageBand,
    complaintCode,
    answers,
    ...verdict,
    adviceId: `${complaintCode}-${verdict.level}`,
    saved: false,
  };
}
