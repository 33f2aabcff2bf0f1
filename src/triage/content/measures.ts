import { ADULT, CHILD, FROM_6, only, UNDER_6 } from './define';

/** `hours` is what an assessment records: a typical value inside the range. */
export const DURATIONS = [
  { value: 'hours', label: 'Moins de 6 heures', fromHours: 0, hours: 3, weight: 0 },
  { value: 'day', label: '6 à 24 heures', fromHours: 6, hours: 12, weight: 0 },
  { value: 'days', label: '1 à 2 jours', fromHours: 24, hours: 36, weight: 1 },
  { value: 'week', label: '3 à 7 jours', fromHours: 72, hours: 120, weight: 1 },
  { value: 'weeks', label: '8 jours à 3 semaines', fromHours: 192, hours: 336, weight: 1 },
  { value: 'longer', label: 'Plus de 3 semaines', fromHours: 528, hours: 720, weight: 1 },
] as const;

export function durationOf(hours: number | undefined) {
  return hours === undefined
    ? undefined
    : DURATIONS.filter(({ fromHours }) => fromHours <= hours).pop();
}

export const NO_FEVER = { value: 'none', label: 'Pas de fièvre' };
export const FEELS_HOT = { value: 'hot', label: 'Corps chaud, température non mesurée' };

/** The last three screens of every questionnaire. */
export const MEASURES = [
  {
    id: 'pain',
    type: 'scale',
    text: [
      only(ADULT, 'Quelle est votre douleur en ce moment ?'),
      only(CHILD, 'Quelle est la douleur de votre enfant en ce moment ?'),
    ],
    hint: [
      only(FROM_6, 'Dès 7, elle empêche toute activité.'),
      only(
        UNDER_6,
        'Estimez-la. 3 : grimace. 5 : pleure, mais se console. 7 : ne joue plus et ne dort plus. 10 : hurle sans arrêt.'
      ),
    ],
  },
  {
    id: 'duration',
    type: 'choice',
    text: [
      only(ADULT, 'Depuis quand avez-vous ce problème ?'),
      only(CHILD, 'Depuis quand votre enfant a-t-il ce problème ?'),
    ],
    hint: 'S’il revient souvent, comptez seulement l’épisode actuel.',
    options: DURATIONS,
  },
  {
    id: 'fever',
    type: 'fever',
    text: [
      only(ADULT, 'Avez-vous de la fièvre ?'),
      only(CHILD, 'Votre enfant a-t-il de la fièvre ?'),
    ],
    hint: 'Indiquez la température la plus haute des dernières 24 heures.',
    options: [NO_FEVER, FEELS_HOT],
  },
] as const;
