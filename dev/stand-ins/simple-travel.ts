import { foldText } from '@balise/contract/text';
import { type Address, type Point, type Route, type TravelMode } from '@balise/contract/travel';
import { encode } from '@googlemaps/polyline-codec';

// At Geneva's latitude.
const METERS_PER_DEGREE = { lat: 111_200, lng: 77_000 };
const METERS_PER_MINUTE = { car: 400, transit: 250, walk: 80 };

const ADDRESSES: Address[] = [
  { label: 'Place de Cornavin 7, 1201 Genève', lat: 46.21, lng: 6.142 },
  { label: 'Rue du Rhône 10, 1204 Genève', lat: 46.204, lng: 6.145 },
  { label: 'Rue de Carouge 50, 1205 Genève', lat: 46.195, lng: 6.144 },
  { label: 'Route de Meyrin 100, 1219 Châtelaine', lat: 46.218, lng: 6.109 },
];

/** North or south, then east or west, as in a town laid out on a grid. */
export function gridRoute(from: Point, to: Point, mode: TravelMode): Route {
  const leg = (axis: keyof Point, instruction: string) => {
    const meters = Math.round(Math.abs(to[axis] - from[axis]) * METERS_PER_DEGREE[axis]);
    return { instruction, meters, minutes: Math.ceil(meters / METERS_PER_MINUTE[mode]) };
  };
  const first = leg('lat', `Partez vers le ${to.lat > from.lat ? 'nord' : 'sud'}.`);
  const second = leg('lng', `Continuez vers l’${to.lng > from.lng ? 'est' : 'ouest'}.`);
  return {
    polyline: encode([from, { lat: to.lat, lng: from.lng }, to]),
    minutes: first.minutes + second.minutes,
    meters: first.meters + second.meters,
    steps: [first, second],
  };
}

export function matchAddresses(query: string): Address[] {
  const words = foldText(query).split(/[\s,]+/);
  return ADDRESSES.filter(({ label }) => words.every((word) => foldText(label).includes(word)));
}
