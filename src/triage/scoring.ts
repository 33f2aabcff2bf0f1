import { type Level } from '@/models/assessment';

import { sentencesFor } from './content/define';
import {
  type Facts,
  formatFeverReason,
  formatPainReason,
  hasFeverAtLeast,
  RULES,
} from './content/rules';

const CONSULT_TODAY_WEIGHT = 4;

interface Finding {
  level: Level;
  text: string;
}

function textsAt(level: Level, findings: Finding[]): string[] {
  return findings.filter((finding) => finding.level === level).map(({ text }) => text);
}

function scoreOf(facts: Facts, consultToday: boolean): number {
  const weights =
    (consultToday ? CONSULT_TODAY_WEIGHT : 0) +
    (facts.pain >= 7 ? 1 : 0) +
    (hasFeverAtLeast(facts, 40) ? 2 : 0) +
    facts.duration.weight;
  return weights + (facts.pain >= 7 ? 3 : 0) + (hasFeverAtLeast(facts, 39) ? 2 : 0);
}

/** The level of a questionnaire that ran to its end, and the answers that decided it. */
export function grade(signs: Finding[], facts: Facts): { level: Level; reasons: string[] } {
  const ruled = RULES.filter((rule) => rule.applies(facts)).map(({ level, reason }) => ({
    level,
    text: reason(facts),
  }));
  const flags = textsAt(2, [...signs, ...ruled]);
  if (flags.length > 0) return { level: 2, reasons: flags };

  const { alwaysConsult = [] } = facts.complaint;
  const reasons = [...sentencesFor(alwaysConsult, facts.ageBand), ...textsAt(3, signs)];
  // Pain, duration and fever already have a weight: counted twice, they could reach level 2.
  if (scoreOf(facts, reasons.length > 0) < 4) reasons.push(...textsAt(3, ruled));
  const score = scoreOf(facts, reasons.length > 0);
  if (score < 4) return { level: 4, reasons: ['Aucun signe d’alerte dans vos réponses'] };

  if (facts.pain >= 7) reasons.push(formatPainReason(facts));
  if (hasFeverAtLeast(facts, 39)) reasons.push(formatFeverReason(facts));
  return { level: score >= 8 ? 2 : 3, reasons };
}
