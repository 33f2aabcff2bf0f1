import fc from 'fast-check';

import { AGE_BANDS, birthDateProblem } from '../age';
import { shiftDate } from '../geneva-time';

const TODAY = '2027-01-07';
const bandsOf = (birthDate, today = TODAY) =>
  AGE_BANDS.filter((ageBand) => birthDateProblem(birthDate, today, { ageBand }) === null);

test.each([
  ['2027-01-07', '0-1'],
  ['2026-01-08', '0-1'],
  ['2026-01-07', '1-5'],
  ['2021-01-08', '1-5'],
  ['2021-01-07', '6-11'],
  ['2015-01-08', '6-11'],
  ['2015-01-07', '12-15'],
  ['2011-01-08', '12-15'],
  ['2011-01-07', 'adult'],
  ['1907-01-07', 'adult'],
])('someone born on %s is in band %s', (birthDate, band) => {
  expect(bandsOf(birthDate)).toEqual([band]);
});

test('a child born on a leap day turns one on 1 March', () => {
  expect(bandsOf('2024-02-29', '2025-02-28')).toEqual(['0-1']);
  expect(bandsOf('2024-02-29', '2025-03-01')).toEqual(['1-5']);
});

test.each([
  ['2027-01-08', {}, 'birth_date_future'],
  ['1907-01-06', {}, 'birth_date_too_old'],
  ['0990-02-15', {}, 'birth_date_too_old'],
  ['2011-01-07', { patientType: 'child' }, 'birth_date_outside_band'],
  ['2011-01-08', { patientType: 'adult' }, 'birth_date_outside_band'],
])('refuses %s for %j as %s', (birthDate, expected, problem) => {
  expect(birthDateProblem(birthDate, TODAY, expected)).toBe(problem);
});

test('everyone is in one band, and a day later in the same or the next', () => {
  const property = fc.property(fc.nat(20 * 366), (days) => {
    const birthDate = shiftDate(TODAY, -days);
    const bands = [...bandsOf(birthDate), ...bandsOf(birthDate, shiftDate(TODAY, 1))];
    expect(bands).toHaveLength(2);
    expect([0, 1]).toContain(AGE_BANDS.indexOf(bands[1]) - AGE_BANDS.indexOf(bands[0]));
  });
  fc.assert(property, { seed: 144, numRuns: 1000 });
});
