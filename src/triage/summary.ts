import { type AgeBand } from '@balise/contract/age';
import { type AssessmentSummary, MAX_SUMMARY_REASONS } from '@balise/contract/announcement';

import { type Assessment } from '@/models/assessment';

import { complaintLabel } from './catalogue';
import { durationOf, FEELS_HOT, NO_FEVER } from './content/measures';
import { SITUATIONS } from './content/situations';
import { CONTENT_VERSION } from './content/version';
import { recordedSigns } from './recorded-signs';
import { temperatureText } from './temperature';

export const AGE_LABELS: Record<AgeBand, string> = {
  '0-1': 'Moins de 1 an',
  '1-5': '1 à 5 ans',
  '6-11': '6 à 11 ans',
  '12-15': '12 à 15 ans',
  adult: 'Adulte, dès 16 ans',
};

function answeredYes(assessment: Assessment) {
  const texts = recordedSigns(assessment).map(({ text }) => text);
  const isSituation = (text: string) => SITUATIONS.some((situation) => situation.text === text);
  // Another content's signs may be gone, but the reasons were kept as worded.
  const kept =
    assessment.contentVersion !== CONTENT_VERSION && assessment.level < 4 ? assessment.reasons : [];
  return {
    situations: texts.filter(isSituation),
    signs: [...new Set([...kept, ...texts])].filter((text) => !isSituation(text)),
  };
}

function feverText({ feverC, answers }: Assessment): string | undefined {
  if (feverC !== undefined) return temperatureText(feverC);
  const answer = answers.find(({ questionId }) => questionId === 'fever');
  return [NO_FEVER, FEELS_HOT].find(({ value }) => value === answer?.value)?.label;
}

/** What the care team receives. Null at level 1, which calls an ambulance and never announces. */
export function summarize(assessment: Assessment): AssessmentSummary | null {
  const { level, ageBand, complaintCode, painScore, feverC, contentVersion } = assessment;
  if (level === 1) return null;
  // Staff need a pregnancy or a blood thinner even when it did not decide the level.
  const { situations } = answeredYes(assessment);
  const deciding = assessment.reasons.filter((reason) => !situations.includes(reason));
  return {
    level,
    ageBand,
    complaintCode,
    complaint: complaintLabel(complaintCode),
    reasons: [...deciding.slice(0, MAX_SUMMARY_REASONS - situations.length), ...situations],
    painScore,
    duration: durationOf(assessment.durationHours)?.label,
    feverC,
    assessedAt: assessment.createdAt,
    contentVersion,
  };
}

/** Rows for the large-print summary. Labels are unique; a value holds one sign a line. */
export function describeAnswers(assessment: Assessment): { label: string; value: string }[] {
  const { painScore } = assessment;
  const { signs, situations } = answeredYes(assessment);
  return Object.entries({
    Motif: complaintLabel(assessment.complaintCode),
    Âge: AGE_LABELS[assessment.ageBand],
    Signes: signs.join('\n'),
    'À savoir': situations.join('\n'),
    Douleur: painScore === undefined ? undefined : `${painScore} sur 10`,
    Depuis: durationOf(assessment.durationHours)?.label,
    Température: feverText(assessment),
  }).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
