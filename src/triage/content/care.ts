import { ADULT, BABY, CHILD_FROM_1, type ComplaintAdvice, FROM_1, only } from './define';

export const DRINK = [
  only(BABY, 'Proposez le sein ou son lait habituel plus souvent, par petites quantités.'),
  only(CHILD_FROM_1, 'Faites boire votre enfant souvent, par petites quantités.'),
  only(ADULT, 'Buvez souvent, par petites quantités.'),
];

export const RELIEF = [
  only(BABY, 'Demandez l’avis du pédiatre ou de la pharmacie avant tout médicament.'),
  only(CHILD_FROM_1, 'Au besoin, donnez du paracétamol pour enfant, selon la notice.'),
  only(ADULT, 'Au besoin, prenez du paracétamol selon la notice, sauf contre-indication.'),
];

export const NO_FOOD = [
  only(BABY, 'Ne forcez pas votre enfant à boire.'),
  only(FROM_1, 'Rien à manger ni à boire avant l’examen.'),
];

export const UPRIGHT_POSITION = [
  only(BABY, 'Surveillez la respiration de votre bébé, et que sa tête ne tombe pas en avant.'),
  only(FROM_1, 'Le buste doit rester droit.'),
];

export const NO_NSAID = 'Pas d’ibuprofène ni d’aspirine sans avis médical.';
export const COLD_PACK = 'Appliquez du froid dans un linge, quelques minutes à la fois.';

/** Safe whatever the complaint, so it also serves results whose complaint no longer exists. */
export const GENERAL_ADVICE = {
  prepare: 'Notez l’heure à laquelle les signes ont commencé.',
  onTheWay: 'Choisissez la position la plus confortable pour le trajet.',
  avoidUrgent: 'Pas d’effort, ni de nouveau médicament sans avis médical.',
  callIf: 'Un malaise, une confusion ou une peine à respirer survient.',
  care: 'Prévoyez du repos et notez comment les signes évoluent.',
  avoid: 'Ne commencez et n’arrêtez aucun traitement sans avis.',
  emergencyIf: 'L’état se dégrade vite, la douleur devient forte ou boire devient impossible.',
  consultIf: 'Le problème persiste, s’aggrave ou un nouveau signe apparaît.',
} satisfies ComplaintAdvice;
