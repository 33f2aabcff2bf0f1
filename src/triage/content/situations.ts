import {
  ADULT,
  BABY,
  CHILD,
  type Complaint,
  FROM_12,
  only,
  type Sign,
  type SituationId,
} from './define';

/** Asked whatever the complaint, since each changes what a fever or another sign means. */
export const USUAL_SITUATIONS: Complaint['situations'] = {
  'under-3-months': 3,
  pregnant: 4,
  'weak-immunity': 4,
};

const ask = (adult: string, parent: string) => [only(ADULT, adult), only(CHILD, parent)];

export const SITUATIONS: readonly (Sign & { id: SituationId })[] = [
  {
    id: 'under-3-months',
    text: 'Bébé de moins de 3 mois',
    question: 'Votre enfant a-t-il moins de 3 mois ?',
    source: 'under5',
    ages: BABY,
  },
  {
    id: 'pregnant',
    text: 'Grossesse, ou accouchement il y a moins de 6 semaines',
    question: ask(
      'Êtes-vous enceinte, ou avez-vous accouché il y a moins de 6 semaines ?',
      'Votre enfant est-elle enceinte, ou a-t-elle accouché il y a moins de 6 semaines ?'
    ),
    source: 'maternal',
    ages: FROM_12,
  },
  {
    id: 'weak-immunity',
    text: 'Défenses affaiblies : chimiothérapie, greffe, rate enlevée, drépanocytose…',
    question: ask(
      'Vos défenses immunitaires sont-elles affaiblies ?',
      'Les défenses immunitaires de votre enfant sont-elles affaiblies ?'
    ),
    hint: 'Chimiothérapie, greffe, traitement immunosuppresseur, rate enlevée, drépanocytose.',
    source: 'chemo',
  },
  {
    id: 'blood-thinner',
    text: 'Traitement anticoagulant ou maladie de la coagulation',
    question: ask(
      'Avez-vous un traitement anticoagulant ou une maladie de la coagulation ?',
      'Votre enfant a-t-il un traitement anticoagulant ou une maladie de la coagulation ?'
    ),
    source: 'head',
  },
  {
    id: 'chronic-illness',
    text: 'Diabète, ou maladie sérieuse du cœur, des poumons ou des reins',
    question: ask(
      'Avez-vous un diabète, ou une maladie sérieuse du cœur, des poumons ou des reins ?',
      'Votre enfant a-t-il un diabète, ou une maladie du cœur, des poumons ou des reins ?'
    ),
    source: 'nhs/flu',
  },
  {
    id: 'over-75',
    text: 'Plus de 75 ans',
    question: 'Avez-vous plus de 75 ans ?',
    source: 'unverified',
    ages: ADULT,
  },
];
