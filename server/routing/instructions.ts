import { metersBetween } from '@balise/contract/distance';
import { foldText } from '@balise/contract/text';
import type { Point } from '@balise/contract/travel';

import type { Maneuver } from './valhalla';

const FEMININE =
  /^(allee|autoroute|avenue|chaussee|cour|esplanade|galerie|grand.rue|impasse|montee|passerelle|piste|place|promenade|rampe|route|rue|ruelle|tranchee|traverse|voie)\b/;
const MASCULINE =
  /^(boulevard|carrefour|chemin|clos|cours|mail|parc|passage|pont|quai|rond.point|sentier|square|tunnel|viaduc)\b/;
const ROAD_NUMBER = /^[A-Z]{0,2} ?\d+\w?$/;

const HEADING_METERS = 50;
const HEADINGS = [
  'le nord',
  'le nord-est',
  'l’est',
  'le sud-est',
  'le sud',
  'le sud-ouest',
  'l’ouest',
  'le nord-ouest',
];

// Keyed by Valhalla's manoeuvre types.
const DEPARTURES = new Set([1, 2, 3, 33, 34, 35]);
const AFTER_LEAVING_STOP = 36;
const ROUNDABOUT = 26;
const ACTIONS: Record<number, string> = {
  9: 'Tournez légèrement à droite',
  10: 'Tournez à droite',
  11: 'Tournez franchement à droite',
  12: 'Faites demi-tour',
  13: 'Faites demi-tour',
  14: 'Tournez franchement à gauche',
  15: 'Tournez à gauche',
  16: 'Tournez légèrement à gauche',
  22: 'Continuez tout droit',
  23: 'Restez à droite',
  24: 'Restez à gauche',
};
const ACTIONS_TOWARDS: Record<number, string> = {
  17: 'Prenez la bretelle en face',
  18: 'Prenez la bretelle à droite',
  19: 'Prenez la bretelle à gauche',
  20: 'Prenez la sortie à droite',
  21: 'Prenez la sortie à gauche',
  25: 'Insérez-vous dans le trafic',
  27: 'Quittez le giratoire',
  37: 'Insérez-vous à droite',
  38: 'Insérez-vous à gauche',
  39: 'Prenez l’ascenseur',
  40: 'Prenez l’escalier',
  41: 'Prenez l’escalier roulant',
  42: 'Entrez dans le bâtiment',
  43: 'Sortez du bâtiment',
  44: 'Changez de niveau',
};

/** Converts « Rue de Carouge » to « la rue de Carouge ». A name of unknown gender is quoted. */
function addArticle(name: string): string {
  const folded = foldText(name);
  const text = name.replaceAll("'", '’');
  if (ROAD_NUMBER.test(name))
    return name.startsWith('A') ? `l’autoroute ${name}` : `la route ${name}`;
  if (!FEMININE.test(folded) && !MASCULINE.test(folded)) return `«\u00a0${text}\u00a0»`;
  const lowered = folded.startsWith('grand')
    ? text
    : text.replace(/^(rond.point|\p{L}+)/iu, (word) => word.toLowerCase());
  if (/^[aei]/.test(folded)) return `l’${lowered}`;
  return `${FEMININE.test(folded) ? 'la' : 'le'} ${lowered}`;
}

export function getStreetName(maneuver: Maneuver): string | undefined {
  const names = maneuver.begin_street_names ?? maneuver.street_names ?? [];
  const name = names.find((candidate) => !ROAD_NUMBER.test(candidate)) ?? names[0];
  return name && addArticle(name);
}

// Computed from the shape, because at a stop Valhalla returns the platform's bearing.
function describeHeading([start, ...rest]: Point[]): string {
  const next =
    start && (rest.find((point) => metersBetween(start, point) > HEADING_METERS) ?? rest.at(-1));
  if (!next) return '';
  const east = (next.lng - start.lng) * Math.cos((start.lat * Math.PI) / 180);
  const eighths = Math.round(Math.atan2(east, next.lat - start.lat) / (Math.PI / 4));
  return ` vers ${HEADINGS.at(eighths)}`;
}

export function describeDeparture(street: string | undefined, shape: Point[]): string {
  return `Partez${describeHeading(shape)}${street ? ` par ${street}` : ''}.`;
}

/** Replaces Valhalla's French narrative, which omits the article before a street name. */
export function describeManeuver(maneuver: Maneuver, shape: Point[]): string {
  const { type, roundabout_exit_count: exit, sign } = maneuver;
  const street = getStreetName(maneuver);
  const formatStreet = (preposition: string) => (street ? ` ${preposition} ${street}` : '');
  const signpost = sign?.exit_toward_elements?.[0]?.text;
  const ending = signpost ? `, direction ${signpost}.` : '.';

  if (DEPARTURES.has(type)) return describeDeparture(street, shape);
  if (type === AFTER_LEAVING_STOP)
    return `Continuez${describeHeading(shape)}${formatStreet('par')}.`;
  if (type === ROUNDABOUT) {
    if (!exit) return 'Entrez dans le giratoire.';
    return `Au giratoire, prenez la ${exit}${exit === 1 ? 're' : 'e'}\u00a0sortie${ending}`;
  }
  if (type in ACTIONS_TOWARDS)
    return `${ACTIONS_TOWARDS[type]}${formatStreet('pour rejoindre')}${ending}`;
  return `${ACTIONS[type] ?? (street ? 'Continuez' : 'Continuez tout droit')}${formatStreet('sur')}${ending}`;
}
