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

/** Asked for every complaint: each sets a level or changes what a fever or another sign means. */
export const USUAL_SITUATIONS: Complaint['situations'] = {
  'under-3-months': 3,
  pregnant: 4,
  'weak-immunity': 4,
  'sent-by-doctor': 2,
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
    text: 'Immunité faible : chimio, greffe, immunosuppresseur, rate ôtée, drépanocytose…',
    question: ask(
      'Vos défenses immunitaires sont-elles affaiblies ?',
      'Les défenses immunitaires de votre enfant sont-elles affaiblies ?'
    ),
    hint: 'Chimiothérapie, greffe, immunosuppresseur ou cortisone en comprimés au long cours, rate enlevée, drépanocytose.',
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
    text: 'Diabète, cancer, ou maladie sérieuse du cœur, des poumons, du foie ou des reins',
    question: ask(
      'Avez-vous une maladie chronique sérieuse ?',
      'Votre enfant a-t-il une maladie chronique sérieuse ?'
    ),
    hint: 'Diabète, cancer, ou maladie du cœur, des poumons, du foie ou des reins.',
    source: 'nhs/flu',
  },
  {
    id: 'over-65',
    text: 'Âge de 65 ans ou plus',
    question: 'Avez-vous 65 ans ou plus ?',
    source: 'nhs/flu',
    ages: ADULT,
  },
  {
    id: 'over-75',
    text: 'Plus de 75 ans',
    question: 'Avez-vous plus de 75 ans ?',
    source: 'unverified',
    ages: ADULT,
  },
  {
    id: 'sent-by-doctor',
    text: 'Un médecin ou un laboratoire a dit d’aller à l’hôpital',
    question: ask(
      'Un médecin ou un laboratoire vous a-t-il dit d’aller à l’hôpital ?',
      'Un médecin ou un laboratoire a-t-il dit d’amener votre enfant à l’hôpital ?'
    ),
    source: 'unverified',
  },
];
