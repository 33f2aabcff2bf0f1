import { type Point } from '@balise/contract/travel';

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

const METERS_PER_DEGREE = 111_195;
const MIN_SPAN_METERS = 600;

/** Room for a pin, a marker's label and the scale bar. */
export const MAP_PADDING = { top: 48, right: 44, bottom: 48, left: 44 };

/** The box around some points, never so small that it shows no surroundings. */
export function frameOf(points: Point[]) {
  const lat = extentOf(points.map((point) => point.lat));
  const lng = extentOf(points.map((point) => point.lng));
  const latSpan = Math.max(lat.span, MIN_SPAN_METERS / METERS_PER_DEGREE);
  const lngSpan = Math.max(lng.span, MIN_SPAN_METERS / metersPerDegreeEast(lat.middle));
  return {
    south: lat.middle - latSpan / 2,
    north: lat.middle + latSpan / 2,
    west: lng.middle - lngSpan / 2,
    east: lng.middle + lngSpan / 2,
  };
}

/** Equirectangular, north up: across the canton, lengths are true to within 1%. */
export function fitProjection(points: Point[], { width, height }: Size) {
  const { south, north, west, east } = frameOf(points);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const { top, right, bottom, left } = MAP_PADDING;
  const room = {
    width: Math.max(width - left - right, 1),
    height: Math.max(height - top - bottom, 1),
  };
  const metersEast = metersPerDegreeEast(centre.lat);
  const metersPerPixel = Math.max(
    ((east - west) * metersEast) / room.width,
    ((north - south) * METERS_PER_DEGREE) / room.height
  );
  return {
    metersPerPixel,
    project: ({ lat, lng }: Point): Pixel => ({
      x: left + room.width / 2 + ((lng - centre.lng) * metersEast) / metersPerPixel,
      y: top + room.height / 2 - ((lat - centre.lat) * METERS_PER_DEGREE) / metersPerPixel,
    }),
  };
}

export type Projection = ReturnType<typeof fitProjection>;

/** The longest round distance that fits in `maxWidth`. */
export function scaleBar(metersPerPixel: number, maxWidth: number) {
  const limit = metersPerPixel * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  const meters = magnitude * ([5, 2].find((step) => step * magnitude <= limit) ?? 1);
  return {
    width: meters / metersPerPixel,
    label: meters < 1000 ? `${meters} m` : `${meters / 1000} km`,
  };
}

export const toSvgPath = (pixels: Pixel[]) =>
  `M${pixels.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

const metersPerDegreeEast = (lat: number) => METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

function extentOf(values: number[]) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, span: max - min };
}
