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

/** « Rue de Carouge » as it stands in a sentence: « la rue de Carouge ». */
function withArticle(name: string): string {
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

export function streetOf(maneuver: Maneuver): string | undefined {
  const names = maneuver.begin_street_names ?? maneuver.street_names ?? [];
  const name = names.find((candidate) => !ROAD_NUMBER.test(candidate)) ?? names[0];
  return name && withArticle(name);
}

// From the line itself: at a stop, the engine's bearing is that of the platform.
function headingOf([start, ...rest]: Point[]): string {
  const next =
    start && (rest.find((point) => metersBetween(start, point) > HEADING_METERS) ?? rest.at(-1));
  if (!next) return '';
  const east = (next.lng - start.lng) * Math.cos((start.lat * Math.PI) / 180);
  const eighths = Math.round(Math.atan2(east, next.lat - start.lat) / (Math.PI / 4));
  return ` vers ${HEADINGS.at(eighths)}`;
}

/** Written here because the engine's own French has no articles before street names. */
export function describeManeuver(maneuver: Maneuver, shape: Point[]): string {
  const { type, roundabout_exit_count: exit, sign } = maneuver;
  const street = streetOf(maneuver);
  const along = (link: string) => (street ? ` ${link} ${street}` : '');
  const signpost = sign?.exit_toward_elements?.[0]?.text;
  const end = signpost ? `, direction ${signpost}.` : '.';

  if (DEPARTURES.has(type)) return `Partez${headingOf(shape)}${along('par')}.`;
  if (type === AFTER_LEAVING_STOP) return `Continuez${headingOf(shape)}${along('par')}.`;
  if (type === ROUNDABOUT) {
    if (!exit) return 'Entrez dans le giratoire.';
    return `Au giratoire, prenez la ${exit}${exit === 1 ? 're' : 'e'}\u00a0sortie${end}`;
  }
  if (type in ACTIONS_TOWARDS) return `${ACTIONS_TOWARDS[type]}${along('pour rejoindre')}${end}`;
  return `${ACTIONS[type] ?? (street ? 'Continuez' : 'Continuez tout droit')}${along('sur')}${end}`;
}
