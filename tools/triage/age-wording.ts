import { AGE_BANDS, type AgeBand } from '@balise/contract/age';

import { type Ages, type Prose } from '@/triage/content/define';

const YEARS: Record<AgeBand, { from: number; before: number }> = {
  '0-1': { from: 0, before: 1 },
  '1-5': { from: 1, before: 6 },
  '6-11': { from: 6, before: 12 },
  '12-15': { from: 12, before: 16 },
  adult: { from: 16, before: Infinity },
};

const formatYears = (years: number) => `${years}\u00a0${years > 1 ? 'ans' : 'an'}`;

export function hasCommonAgeBand(first: Ages = AGE_BANDS, second: Ages = AGE_BANDS): boolean {
  return first.some((age) => second.includes(age));
}

/** `ages` must be contiguous. */
export function formatAgeRange(ages: Ages = AGE_BANDS): string {
  const from = Math.min(...ages.map((age) => YEARS[age].from));
  const before = Math.max(...ages.map((age) => YEARS[age].before));
  const bounds = [
    from > 0 && `dès ${formatYears(from)}`,
    before < Infinity && `avant ${formatYears(before)}`,
  ];
  return bounds.filter(Boolean).join(', ') || 'tous';
}

/** Joins the sentences of `prose` that apply to `ages`, labelling the age-restricted ones. */
export function formatProse(prose: Prose, ages?: Ages): string {
  if (typeof prose === 'string') return prose;
  if ('text' in prose)
    return hasCommonAgeBand(prose.ages, ages)
      ? `_[${formatAgeRange(prose.ages)}\u00a0: ${prose.text}]_`
      : '';
  return prose
    .map((part) => formatProse(part, ages))
    .filter(Boolean)
    .join(' ');
}
