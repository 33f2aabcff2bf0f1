import { describeManeuver } from '../instructions';

const EASTWARD = [
  { lat: 46.2, lng: 6.14 },
  { lat: 46.2, lng: 6.15 },
];
const SIGN_TO_LAUSANNE = { sign: { exit_toward_elements: [{ text: 'Lausanne' }] } };

test.each([
  [1, ['Quai Wilson'], {}, 'Partez vers l’est par le quai Wilson.'],
  [10, ["Avenue d'Aïre"], {}, 'Tournez à droite sur l’avenue d’Aïre.'],
  [15, ['101', 'Route de Meyrin'], {}, 'Tournez à gauche sur la route de Meyrin.'],
  [15, ['Grand-Rue'], {}, 'Tournez à gauche sur la Grand-Rue.'],
  [15, ['Les Vergers'], {}, 'Tournez à gauche sur « Les Vergers ».'],
  [8, ['D 1205'], {}, 'Continuez sur la route D 1205.'],
  [8, undefined, {}, 'Continuez tout droit.'],
  [
    18,
    ['A1'],
    SIGN_TO_LAUSANNE,
    'Prenez la bretelle à droite pour rejoindre l’autoroute A1, direction Lausanne.',
  ],
  [26, undefined, { roundabout_exit_count: 1 }, 'Au giratoire, prenez la 1re sortie.'],
  [27, ['Rue de Lyon'], {}, 'Quittez le giratoire pour rejoindre la rue de Lyon.'],
  [40, undefined, {}, 'Prenez l’escalier.'],
])('describes maneuver type %i on %j', (type, street_names, fields, expected) => {
  expect(
    describeManeuver({ type, street_names, ...fields }, EASTWARD).replaceAll('\u00a0', ' ')
  ).toBe(expected);
});
