import fc from 'fast-check';

import { fitProjection, MAP_PADDING, scaleBar } from '../projection';

const SIZE = { width: 358, height: 224 };
const HUG = { lat: 46.1926, lng: 6.147 };

const between = (min, max) => fc.double({ min, max, noNaN: true });
const inCanton = fc.record({ lat: between(46.12, 46.37), lng: between(5.95, 6.32) });

function greatCircleMeters(a, b) {
  const [latA, latB, lng] = [a.lat, b.lat, b.lng - a.lng].map((angle) => (angle * Math.PI) / 180);
  const haversine =
    Math.sin((latB - latA) / 2) ** 2 + Math.cos(latA) * Math.cos(latB) * Math.sin(lng / 2) ** 2;
  return 2 * 6_371_000 * Math.asin(Math.sqrt(haversine));
}

test('north is up and east is right', () => {
  const { project } = fitProjection([HUG], SIZE);
  const northEast = project({ lat: 46.2, lng: 6.16 });
  expect(northEast.x).toBeGreaterThan(project(HUG).x);
  expect(northEast.y).toBeLessThan(project(HUG).y);
});

test('every point lands inside the padding, wherever on Earth it is', () => {
  const anywhere = fc.record({ lat: between(-85, 85), lng: between(-180, 180) });
  fc.assert(
    fc.property(fc.array(fc.oneof(inCanton, anywhere), { minLength: 1 }), (points) => {
      for (const { x, y } of points.map(fitProjection(points, SIZE).project)) {
        expect(Math.round(x)).toBeGreaterThanOrEqual(MAP_PADDING.left);
        expect(Math.round(x)).toBeLessThanOrEqual(SIZE.width - MAP_PADDING.right);
        expect(Math.round(y)).toBeGreaterThanOrEqual(MAP_PADDING.top);
        expect(Math.round(y)).toBeLessThanOrEqual(SIZE.height - MAP_PADDING.bottom);
      }
    })
  );
});

test('a length read against the scale is true to 1% across the canton', () => {
  fc.assert(
    fc.property(inCanton, inCanton, (from, to) => {
      const { project, metersPerPixel } = fitProjection([from, to, HUG], SIZE);
      const [a, b] = [from, to].map(project);
      const drawn = Math.hypot(a.x - b.x, a.y - b.y) * metersPerPixel;
      const real = greatCircleMeters(from, to);
      expect(Math.abs(drawn - real)).toBeLessThanOrEqual(real / 100 + 0.01);
    })
  );
});

test('a start at the door still shows the surroundings', () => {
  expect(fitProjection([HUG, HUG], SIZE).metersPerPixel * SIZE.height).toBeGreaterThan(600);
});

test.each([
  [4, '200 m', 50],
  [10, '500 m', 50],
  [12.5, '1 km', 80],
  [100, '5 km', 50],
])('at %d m a pixel, the scale bar shows %s', (metersPerPixel, label, width) => {
  expect(scaleBar(metersPerPixel, 80)).toEqual({ label, width });
});
