import { straightLine } from '../straight-line';

const CORNAVIN = { lat: 46.2098, lng: 6.1425 };
const LAUSANNE = { lat: 46.5168, lng: 6.6291 };
const HUG = { lat: 46.1926, lng: 6.147 };

test.each([
  ['car', 12],
  ['transit', 20],
  ['walk', 35],
])('Cornavin to the HUG by %s is an estimate of %i minutes', (mode, minutes) => {
  expect(straightLine(CORNAVIN, HUG, mode)).toEqual({ meters: 1944, minutes, estimated: true });
});

test('a long car journey is not estimated at urban speed', () => {
  expect(straightLine(LAUSANNE, HUG, 'car').minutes).toBeLessThan(90);
});
