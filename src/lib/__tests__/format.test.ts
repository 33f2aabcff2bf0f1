import { formatDateTime, formatDistance, formatDuration, formatMoment, spellOut } from '../format';

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  ['2027-01-07T23:30:00Z', '08.01.2027 à 00:30'],
  ['2027-07-07T12:02:00Z', '07.07.2027 à 14:02'],
])('formatDateTime(%s) is %s, in Geneva time', (instant, expected) => {
  expect(normalizeSpaces(formatDateTime(instant))).toBe(expected);
});

test.each([
  ['2027-01-07T23:05:00Z', 'à 00:05'],
  ['2027-01-07T22:55:00Z', 'hier à 23:55'],
  ['2027-01-09T06:00:00Z', 'demain à 07:00'],
  ['2027-01-05T06:00:00Z', 'le 05.01.2027 à 07:00'],
])('just after midnight, formatMoment(%s) is "%s"', (instant, expected) => {
  const now = Date.parse('2027-01-07T23:10:00Z');
  expect(normalizeSpaces(formatMoment(instant, now))).toBe(expected);
});

test.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [125, '2 h 05'],
])('formatDuration(%i) is %s', (minutes, expected) => {
  expect(normalizeSpaces(formatDuration(minutes))).toBe(expected);
});

test.each([
  [444, '440 m'],
  [996, '1,0 km'],
  [7840, '7,8 km'],
])('formatDistance(%i) is %s', (meters, expected) => {
  expect(normalizeSpaces(formatDistance(meters))).toBe(expected);
});

test('spellOut separates every digit', () => {
  expect(spellOut('0800 116')).toBe('0 8 0 0 1 1 6');
});
