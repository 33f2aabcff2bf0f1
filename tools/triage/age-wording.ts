import { AGE_BANDS, type AgeBand } from '@balise/contract/age';

import { type Ages, type Prose } from '@/triage/content/define';

const YEARS: Record<AgeBand, { from: number; before: number }> = {
  '0-1': { from: 0, before: 1 },
  '1-5': { from: 1, before: 6 },
  '6-11': { from: 6, before: 12 },
  '12-15': { from: 12, before: 16 },
  adult: { from: 16, before: Infinity },
};

const yearsText = (years: number) => `${years}\u00a0${years > 1 ? 'ans' : 'an'}`;

export function overlap(some: Ages = AGE_BANDS, others: Ages = AGE_BANDS): boolean {
  return some.some((age) => others.includes(age));
}

/** Words a run of neighbouring bands. */
export function agesText(ages: Ages = AGE_BANDS): string {
  const from = Math.min(...ages.map((age) => YEARS[age].from));
  const before = Math.max(...ages.map((age) => YEARS[age].before));
  const bounds = [
    from > 0 && `dès ${yearsText(from)}`,
    before < Infinity && `avant ${yearsText(before)}`,
  ];
  return bounds.filter(Boolean).join(', ') || 'tous';
}

/** Every sentence that someone of these ages can read, those for some ages only being marked. */
export function proseText(prose: Prose, ages?: Ages): string {
  if (typeof prose === 'string') return prose;
  if ('text' in prose)
    return overlap(prose.ages, ages) ? `_[${agesText(prose.ages)}\u00a0: ${prose.text}]_` : '';
  return prose
    .map((part) => proseText(part, ages))
    .filter(Boolean)
    .join(' ');
}
