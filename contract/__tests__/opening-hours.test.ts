import fc from 'fast-check';

import { genevaClock, MINUTE_MS, shiftDate } from '../geneva-time';
import { describeSchedule, isOpenAt, nextOpening, scheduleSchema } from '../opening-hours';

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const everyDay = (value) => Object.fromEntries(DAYS.map((day) => [day, value]));
const schedule = (daily, days = {}, exceptions = []) =>
  scheduleSchema.parse({ weekly: { ...everyDay(daily), ...days }, exceptions });
const winter = (wallTime) => Date.parse(`${wallTime}+01:00`);

test.each([
  ['2027-01-07T23:00Z', '2027-01-08', '00:00'],
  ['2027-03-28T00:59Z', '2027-03-28', '01:59'],
  ['2027-03-28T01:00Z', '2027-03-28', '03:00'],
  ['2027-10-31T00:59Z', '2027-10-31', '02:59'],
  ['2027-10-31T01:00Z', '2027-10-31', '02:00'],
])('%s is %s %s in Geneva', (instant, date, time) => {
  expect(genevaClock(Date.parse(instant))).toEqual({ date, time });
});

test('dates shift across a leap day, a new year and a clock change', () => {
  expect(shiftDate('2028-02-28', 1)).toBe('2028-02-29');
  expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31');
  expect(shiftDate('2027-10-31', 1)).toBe('2027-11-01');
});

describe('isOpenAt', () => {
  // 2027-01-08 is a Friday.
  const clinic = schedule(['08:00-12:00', '14:00-24:00'], { fri: ['20:00-02:30'], sun: [] }, [
    { date: '2027-01-16', periods: [] },
    { date: '2027-01-22', periods: ['09:00-10:00'] },
  ]);

  test.each([
    ['2027-01-07T07:59', false],
    ['2027-01-07T08:00', true],
    ['2027-01-07T12:00', false],
    ['2027-01-07T23:59', true],
    ['2027-01-08T00:00', false],
    ['2027-01-08T23:59', true],
    ['2027-01-09T02:29', true],
    ['2027-01-09T02:30', false],
    ['2027-01-10T10:00', false],
    ['2027-01-16T01:00', true],
    ['2027-01-16T10:00', false],
    ['2027-01-22T09:30', true],
    ['2027-01-23T01:00', false],
  ])('across midnight and holidays, at %s: %s', (time, open) => {
    expect(isOpenAt(clinic, winter(time))).toBe(open);
  });

  test.each([
    ['2027-03-28T04:59Z', true],
    ['2027-03-28T05:00Z', false],
    ['2027-10-31T05:59Z', true],
    ['2027-10-31T06:00Z', false],
  ])('a night shift ends at 07:00 on the wall when the clocks change, at %s: %s', (time, open) => {
    expect(isOpenAt(schedule(['22:00-07:00']), Date.parse(time))).toBe(open);
  });

  test('a department without a schedule never closes', () => {
    expect(isOpenAt(undefined, winter('2027-12-25T00:00'))).toBe(true);
  });
});

describe('nextOpening', () => {
  test('skips closed days and holidays, whatever the order of periods', () => {
    const clinic = schedule(['14:00-18:00', '08:00-12:00'], { sat: [], sun: [] }, [
      { date: '2027-01-11', periods: [] },
    ]);
    const from = (time) => Object.values(nextOpening(clinic, winter(time))).join('T');
    expect(from('2027-01-08T03:00')).toBe('2027-01-08T08:00');
    expect(from('2027-01-08T12:00')).toBe('2027-01-08T14:00');
    expect(from('2027-01-08T18:00')).toBe('2027-01-12T08:00');
  });

  test('is null for a department that never opens', () => {
    expect(nextOpening(schedule([]), winter('2027-01-08T03:00'))).toBeNull();
  });

  test('is the first moment at which a closed department is open', () => {
    const hour = fc.nat(23).map((value) => `${String(value).padStart(2, '0')}:00`);
    const period = fc.uniqueArray(hour, { minLength: 2, maxLength: 2 }).map((at) => at.join('-'));
    const weeks = fc.record(everyDay(fc.array(period, { maxLength: 2 })));
    const property = fc.property(weeks, fc.nat(7 * 24), (week, hours) => {
      const clinic = schedule([], week);
      let instant = winter('2027-01-04T00:00') + hours * 60 * MINUTE_MS;
      fc.pre(Object.values(week).flat().length > 0 && !isOpenAt(clinic, instant));
      const promised = nextOpening(clinic, instant);
      while (!isOpenAt(clinic, instant)) instant += 60 * MINUTE_MS;
      expect(promised).toEqual(genevaClock(instant));
    });
    fc.assert(property, { seed: 144 });
  });
});

test.each(['8:00-12:00', '08:00–12:00', '24:00-02:00', '08:00-24:01', '08:00-08:00'])(
  'refuses the period %s',
  (period) => expect(() => schedule([period])).toThrow()
);

test('describes a week in runs of like days', () => {
  expect(describeSchedule(undefined)).toBe('24h/24');
  expect(describeSchedule(schedule(['00:00-24:00']))).toBe('24h/24');
  expect(
    describeSchedule(schedule(['14:00-18:00', '08:00-12:00'], { sat: ['00:00-24:00'], sun: [] }))
  ).toBe('lun–ven 08:00–12:00 et 14:00–18:00, sam 24h/24, dim fermé');
});
