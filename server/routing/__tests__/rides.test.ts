import { nextInstant } from '../rides';

test.each([
  ['the same day', '07:35', '2027-01-08T07:30+01:00', '2027-01-08T07:35+01:00'],
  ['after midnight', '00:10', '2027-07-08T23:50+02:00', '2027-07-09T00:10+02:00'],
  ['after the clocks go forward', '05:00', '2027-03-28T01:30+01:00', '2027-03-28T05:00+02:00'],
  ['in the skipped hour', '02:30', '2027-03-28T01:30+01:00', '2027-03-28T03:30+02:00'],
  ['after the clocks go back', '05:00', '2027-10-31T01:30+02:00', '2027-10-31T05:00+01:00'],
  ['in the repeated hour', '02:30', '2027-10-31T02:10+01:00', '2027-10-31T02:30+01:00'],
])('nextInstant resolves a departure %s', (_title, time, earliest, expected) => {
  expect(nextInstant(time, Date.parse(earliest))).toBe(Date.parse(expected));
});
