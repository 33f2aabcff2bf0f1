import { type Level } from '@/models/assessment';

import { GENERAL_ADVICE } from './care';
import { ADULT, BABY, CHILD, type ComplaintAdvice, only, type Prose } from './define';

const USUAL_DOCTOR = [
  only(ADULT, 'Appelez aujourd’hui votre médecin ou la centrale de garde.'),
  only(CHILD, 'Appelez aujourd’hui le pédiatre ou la centrale de garde.'),
];
const BABY_FEVER = only(BABY, 'Dès 38 °C, allez aux urgences.');

/** Frames a complaint's own advice with what its level always says. */
export function adviceAt(
  level: Level,
  own: ComplaintAdvice
): Record<'do' | 'avoid' | 'returnIf', Prose> {
  switch (level) {
    case 1:
      return {
        do: ['Appelez le 144 et suivez ses consignes.', own.prepare],
        avoid: ['Ne partez pas à l’hôpital par vos propres moyens.', own.avoidUrgent],
        returnIf: 'La respiration ou l’état de conscience change avant l’arrivée des secours.',
      };
    case 2:
      return {
        do: [
          own.onTheWay,
          own.prepare,
          only(ADULT, 'Faites-vous accompagner et emportez la liste de vos médicaments.'),
          only(CHILD, 'Emportez le carnet de santé de votre enfant.'),
        ],
        avoid: [own.avoidUrgent, only(ADULT, 'Ne conduisez pas.')],
        returnIf: [own.callIf, 'Vous n’avez aucun moyen sûr de faire le trajet.'],
      };
    case 3:
      return {
        do: [own.contact ?? USUAL_DOCTOR, own.care],
        avoid: own.avoid,
        returnIf: [own.emergencyIf, BABY_FEVER],
      };
    case 4:
      return {
        do: [own.care, 'Votre pharmacie peut vous conseiller.'],
        avoid: own.avoid,
        returnIf: [own.consultIf ?? GENERAL_ADVICE.consultIf, BABY_FEVER],
      };
  }
}
