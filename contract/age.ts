export const PATIENT_TYPES = ['adult', 'child'] as const;
export type PatientType = (typeof PATIENT_TYPES)[number];

export const CHILD_AGE_BANDS = ['0-1', '1-5', '6-11', '12-15'] as const;
export const AGE_BANDS = [...CHILD_AGE_BANDS, 'adult'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

const MAX_AGE_YEARS = 120;

export function patientTypeOf(ageBand: AgeBand): PatientType {
  return ageBand === 'adult' ? 'adult' : 'child';
}

const yearOf = (date: string) => Number(date.slice(0, 4));
const monthAndDayOf = (date: string) => date.slice(4);

/** Bands count completed years. Both dates are `YYYY-MM-DD`. */
function ageBandOn(birthDate: string, today: string): AgeBand {
  const birthdayToCome = monthAndDayOf(today) < monthAndDayOf(birthDate);
  const years = yearOf(today) - yearOf(birthDate) - (birthdayToCome ? 1 : 0);
  if (years < 1) return '0-1';
  if (years < 6) return '1-5';
  if (years < 12) return '6-11';
  return years < 16 ? '12-15' : 'adult';
}

export interface ExpectedAge {
  patientType?: PatientType;
  ageBand?: AgeBand;
}

export function birthDateProblem(birthDate: string, today: string, expected: ExpectedAge = {}) {
  if (birthDate > today) return 'birth_date_future';
  if (birthDate < `${yearOf(today) - MAX_AGE_YEARS}${monthAndDayOf(today)}`) {
    return 'birth_date_too_old';
  }
  const actual = ageBandOn(birthDate, today);
  const { ageBand = actual, patientType = patientTypeOf(actual) } = expected;
  return ageBand === actual && patientType === patientTypeOf(actual)
    ? null
    : 'birth_date_outside_band';
}
