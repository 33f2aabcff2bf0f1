import fc from 'fast-check';

import { outlookFor } from '../outlook';
import { rankDepartments } from '../ranking';
import { createDepartment, createOccupancy, createSchedule } from './factories';

const MINUTE_MS = 60_000;
const NOON = Date.parse('2027-01-12T11:00:00Z');

function createOutlook(id, { now = NOON, wait, ageMinutes = 0, travel, ...department }) {
  return outlookFor(
    {
      department: createDepartment({ id, ...department }),
      occupancy:
        wait === undefined ? undefined : createOccupancy(wait, now - ageMinutes * MINUTE_MS),
      travel: travel === undefined ? undefined : { minutes: travel, meters: 1000 },
    },
    now
  );
}

function getRankedIds(outlooks, patientType = 'adult', specialty = null) {
  return rankDepartments(outlooks, patientType, specialty).flatMap((group) =>
    group.outlooks.map(({ department }) => department.id)
  );
}

describe('order within a group', () => {
  test('sorts by wait plus travel', () => {
    const outlooks = [
      createOutlook('short-wait', { wait: 10, travel: 40 }),
      createOutlook('near', { wait: 50, travel: 5 }),
      createOutlook('lowest-total', { wait: 25, travel: 15 }),
    ];
    expect(getRankedIds(outlooks)).toEqual(['lowest-total', 'short-wait', 'near']);
  });

  test.each([
    [60, ['stale', 'fresh']],
    [61, ['fresh', 'stale']],
  ])('a shorter wait that is %i minutes old gives %j', (ageMinutes, expectedIds) => {
    const outlooks = [
      createOutlook('fresh', { wait: 90 }),
      createOutlook('stale', { wait: 5, ageMinutes }),
    ];
    expect(getRankedIds(outlooks)).toEqual(expectedIds);
  });
});

test.each([
  ['adult', null, ['adult', 'ophthalmology', 'maternity']],
  ['adult', 'maternity', ['maternity', 'adult', 'ophthalmology']],
  ['adult', 'ophthalmology', ['ophthalmology', 'adult', 'maternity']],
  ['child', null, ['paediatric', 'ophthalmology']],
  ['child', 'ophthalmology', ['paediatric', 'ophthalmology']],
  ['child', 'maternity', ['paediatric', 'ophthalmology', 'maternity']],
])('patient type %s with specialty %s lists %j', (patientType, specialty, expectedKinds) => {
  const outlooks = ['ophthalmology', 'maternity', 'adult', 'paediatric'].map((kind, index) =>
    createOutlook(kind, { kind, wait: index })
  );
  expect(getRankedIds(outlooks, patientType, specialty)).toEqual(expectedKinds);
});

describe('open with a known wait, then unknown wait, then closed on arrival', () => {
  const SUMMER_TIME_START = Date.parse('2027-03-28T01:00:00Z');
  const SUMMER_TIME_END = Date.parse('2027-10-31T01:00:00Z');
  const HOLIDAY = '2027-12-25';

  // The expected values use fixed UTC offsets, independently of the contract's time zone code.
  function isExpectedOpen({ openingMinute, openMinutes }, instant) {
    const offsetMinutes = instant >= SUMMER_TIME_START && instant < SUMMER_TIME_END ? 120 : 60;
    const sinceOpening = new Date(instant + (offsetMinutes - openingMinute) * MINUTE_MS);
    const minutesSinceOpening = sinceOpening.getUTCHours() * 60 + sinceOpening.getUTCMinutes();
    return minutesSinceOpening < openMinutes && !sinceOpening.toISOString().startsWith(HOLIDAY);
  }

  function getExpectedTier(input, now) {
    if (!isExpectedOpen(input, now + (input.travel ?? 0) * MINUTE_MS)) return 2;
    return input.wait === undefined || input.ageMinutes > 60 ? 1 : 0;
  }

  function formatPeriod({ openingMinute, openMinutes }) {
    return [openingMinute, openingMinute + openMinutes]
      .map((minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16))
      .join('-');
  }

  const departmentInputs = fc.array(
    fc.record({
      openingMinute: fc.nat(1439),
      openMinutes: fc.integer({ min: 1, max: 1439 }),
      wait: fc.option(fc.nat(600), { nil: undefined }),
      ageMinutes: fc.nat(90),
      travel: fc.option(fc.nat(240), { nil: undefined }),
    }),
    { minLength: 2, maxLength: 9 }
  );

  test.each([
    ['midnight', Date.parse('2027-01-12T23:00:00Z')],
    ['the start of a holiday', Date.parse('2027-12-24T23:00:00Z')],
    ['the end of a holiday', Date.parse('2027-12-25T23:00:00Z')],
    ['the start of summer time', SUMMER_TIME_START],
    ['the end of summer time', SUMMER_TIME_END],
  ])('across %s', (_name, boundary) => {
    const offsets = fc.integer({ min: -240, max: 240 });
    const property = fc.property(departmentInputs, offsets, (inputs, offsetMinutes) => {
      const now = boundary + offsetMinutes * MINUTE_MS;
      const outlooks = inputs.map((input, index) => {
        const schedule = createSchedule(formatPeriod(input), [{ date: HOLIDAY, periods: [] }]);
        return createOutlook(index, { ...input, now, schedule });
      });

      const tiers = getRankedIds(outlooks).map((index) => getExpectedTier(inputs[index], now));

      expect(tiers).toEqual(inputs.map((input) => getExpectedTier(input, now)).sort());
    });
    fc.assert(property, { seed: 144, numRuns: 500 });
  });
});
