import { type Point } from '@balise/contract/travel';

// A schematic to find one's bearings by, not a survey. Each line is a run of "lat,lng" corners.

export const TOWN_CENTRE: Point = { lat: 46.2065, lng: 6.1485 };

export const LAKE = curve(`
  46.2056,6.1455 46.2070,6.1480 46.2085,6.1508 46.2106,6.1538 46.2150,6.1524 46.2185,6.1530
  46.2210,6.1545 46.2265,6.1510 46.2350,6.1515 46.2460,6.1550 46.2550,6.1580 46.2630,6.1710
  46.2770,6.1745 46.2900,6.1710 46.3160,6.1970 46.3800,6.2420 46.4550,6.3400 46.5080,6.5000
  46.5080,6.6300 46.4600,6.8400 46.3950,6.9400 46.3940,6.8000 46.4080,6.5900 46.3850,6.4750
  46.3420,6.3800 46.3800,6.3250 46.3200,6.2500 46.3040,6.2390 46.2770,6.2170 46.2670,6.2060
  46.2570,6.1900 46.2430,6.1900 46.2310,6.1865 46.2180,6.1760 46.2140,6.1700 46.2098,6.1650
  46.2085,6.1605 46.2050,6.1548 46.2050,6.1510 46.2047,6.1460`);

const RHONE = curve(`
  46.2068,6.1500 46.2052,6.1460 46.2047,6.1425 46.2046,6.1370 46.2044,6.1335 46.2037,6.1305
  46.2030,6.1260 46.2014,6.1215 46.1998,6.1170 46.2005,6.1130 46.2030,6.1095 46.2003,6.1062
  46.1950,6.1015 46.1925,6.0930 46.1960,6.0865 46.2005,6.0905 46.2040,6.0915 46.2080,6.0935
  46.2105,6.0900 46.2060,6.0820 46.2020,6.0750 46.1990,6.0620 46.2000,6.0450 46.1930,6.0280
  46.1800,6.0120 46.1750,5.9980 46.1600,5.9920 46.1470,5.9670 46.1300,5.9550`);

const ARVE = curve(`
  46.2014,6.1215 46.2002,6.1255 46.1988,6.1295 46.1960,6.1352 46.1935,6.1383 46.1905,6.1392
  46.1886,6.1412 46.1877,6.1445 46.1850,6.1480 46.1848,6.1520 46.1825,6.1535 46.1785,6.1540
  46.1785,6.1600 46.1838,6.1600 46.1860,6.1660 46.1820,6.1710 46.1770,6.1700 46.1770,6.1770
  46.1805,6.1830 46.1780,6.1950 46.1790,6.2100 46.1840,6.2300 46.1750,6.2550 46.1550,6.2800`);

export const RIVERS = [
  { name: 'Rhône', widthMeters: 100, course: RHONE },
  { name: 'Arve', widthMeters: 60, course: ARVE },
];

/** Where two names would overlap, the earlier one is drawn. */
export const PLACES = [
  { name: 'Cornavin', lat: 46.2102, lng: 6.1424 },
  { name: 'Aéroport', lat: 46.2315, lng: 6.109 },
  { name: 'Léman', lat: 46.236, lng: 6.17 },
  { name: 'Carouge', lat: 46.182, lng: 6.138 },
  { name: 'Annemasse', lat: 46.194, lng: 6.236 },
  { name: 'Meyrin', lat: 46.234, lng: 6.08 },
  { name: 'Onex', lat: 46.184, lng: 6.101 },
  { name: 'Vernier', lat: 46.217, lng: 6.085 },
  { name: 'Chêne-Bourg', lat: 46.195, lng: 6.195 },
  { name: 'Eaux-Vives', lat: 46.2025, lng: 6.164 },
  { name: 'Plainpalais', lat: 46.198, lng: 6.141 },
  { name: 'Champel', lat: 46.191, lng: 6.158 },
  { name: 'Servette', lat: 46.214, lng: 6.129 },
  { name: 'Lancy', lat: 46.183, lng: 6.12 },
  { name: 'Cologny', lat: 46.217, lng: 6.184 },
  { name: 'Versoix', lat: 46.283, lng: 6.162 },
  { name: 'Ferney', lat: 46.257, lng: 6.108 },
  { name: 'Saint-Julien', lat: 46.144, lng: 6.081 },
  { name: 'Veyrier', lat: 46.167, lng: 6.184 },
  { name: 'Bernex', lat: 46.176, lng: 6.075 },
  { name: 'Satigny', lat: 46.214, lng: 6.035 },
  { name: 'Jussy', lat: 46.235, lng: 6.267 },
  { name: 'Nyon', lat: 46.383, lng: 6.235 },
];

function curve(corners: string): Point[] {
  const points = corners
    .trim()
    .split(/\s+/)
    .map((corner) => corner.split(','))
    .map(([lat, lng]) => ({ lat: Number(lat), lng: Number(lng) }));
  return cutCorners(cutCorners(points));
}

/** One round of Chaikin's smoothing, which keeps both ends. */
function cutCorners(points: Point[]): Point[] {
  return points.flatMap((point, index) =>
    [points[index - 1] ?? point, points[index + 1] ?? point].map((neighbour) => ({
      lat: 0.75 * point.lat + 0.25 * neighbour.lat,
      lng: 0.75 * point.lng + 0.25 * neighbour.lng,
    }))
  );
}
