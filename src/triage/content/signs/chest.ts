import { ADULT, CHILD, FROM_1, FROM_6, FROM_12, sign, UNDER_6, UNDER_12 } from '../define';

const seated = { ages: FROM_12, aid: 'sit-up' } as const;

export const CHEST = {
  withSweat: sign(
    'chest-with-sweat',
    'Gêne dans la poitrine avec sueurs froides, nausée ou malaise',
    'nhs/angina',
    seated
  ),
  spreading: sign(
    'chest-spreading',
    'Douleur de la poitrine qui gagne un bras, le cou, la mâchoire ou le dos',
    'nhs/angina',
    seated
  ),
  tearing: sign(
    'tearing-pain',
    'Douleur brutale qui déchire la poitrine ou le haut du dos',
    'unverified',
    seated
  ),
  withBreathless: sign(
    'chest-and-breathless',
    'Douleur ou poids soudain dans la poitrine, avec manque d’air',
    'breath',
    { ages: FROM_6, aid: 'sit-up' }
  ),
  recentPressure: sign(
    'recent-chest-pressure',
    'Poitrine serrée comme dans un étau ces 3 derniers jours, même si c’est passé',
    'unverified',
    { ages: ADULT }
  ),
  breathlessAtRest: sign(
    'breathless-at-rest',
    'Manque d’air ou respiration très rapide, au repos ou après quelques pas',
    'unverified',
    { ages: FROM_6, aid: 'sit-up' }
  ),
  abrupt: sign(
    'abrupt-breathless',
    'Essoufflement arrivé d’un coup, ou avec le cœur qui s’emballe',
    'nhs/pulmonary-embolism',
    { ages: FROM_6 }
  ),
  laboured: sign(
    'laboured-breathing',
    'Respiration très rapide, ou peau qui se creuse entre les côtes',
    'fever',
    { ages: CHILD }
  ),
  relieverFails: sign(
    'reliever-wears-off',
    'Le spray de secours n’agit pas, ou moins de 4 heures',
    'unverified',
    { ages: FROM_1, aid: 'sit-up' }
  ),
  stridor: sign('stridor', 'Bruit aigu ou rauque à chaque inspiration, même au calme', 'throat'),
  drooling: sign('cannot-swallow', 'Impossible d’avaler, même la salive', 'throat'),
  coughBlood: sign(
    'coughing-blood',
    'Toux qui ramène du sang, plus que de simples filets',
    'nhs/pulmonary-embolism'
  ),
  afterChoking: sign(
    'cough-after-choking',
    'Toux ou sifflement qui persiste après avoir avalé de travers',
    'unverified'
  ),
  clotRisk: sign(
    'clot-risk',
    'Souffle court ou point de côté après opération, alitement ou long voyage',
    'unverified',
    { ages: FROM_12 }
  ),
  clotLeg: sign(
    'calf-and-chest',
    'Un mollet enflé, avec un souffle court ou une douleur dans la poitrine',
    'nhs/deep-vein-thrombosis',
    seated
  ),
  racing: sign(
    'racing-heart',
    'Cœur qui bat très vite ou en désordre en ce moment, au repos',
    'unverified',
    { ages: FROM_6 }
  ),
  shortOfBreath: sign(
    'more-breathless',
    'Souffle plus court que d’habitude, ou qui siffle',
    'breath',
    { ages: FROM_6 }
  ),
  barking: sign('barking-cough', 'Toux rauque, comme un aboiement', 'nhs/croup', {
    ages: UNDER_12,
  }),
  youngWheeze: sign(
    'young-wheeze',
    'Sifflement dans la poitrine à chaque respiration',
    'nhs/bronchiolitis',
    { ages: UNDER_6 }
  ),
  burning: sign(
    'chest-burning',
    'Brûlure inhabituelle dans la poitrine, depuis plus de 15 minutes',
    'nhs/angina',
    { ages: ADULT, aid: 'sit-up' }
  ),
  asthmaWorsening: sign(
    'asthma-worsening',
    'Crise d’asthme qui empire malgré le maximum de spray de secours',
    'unverified',
    { ages: FROM_1, aid: 'sit-up' }
  ),
  chronicFlare: sign(
    'lung-disease-flare',
    'Maladie du cœur ou des poumons, avec un souffle bien pire que d’habitude',
    'unverified',
    { ages: ADULT }
  ),
  pleuriticPain: sign(
    'hurts-to-breathe',
    'Point douloureux d’un côté en respirant, ou crachats teintés de sang',
    'nhs/pneumonia',
    { ages: FROM_6 }
  ),
  hypertensiveCrisis: sign(
    'pressure-and-symptoms',
    'Tension à 180/120 ou plus, avec mal de tête ou vue troublée',
    'unverified',
    { ages: FROM_6 }
  ),
  slowPulse: sign(
    'slow-pulse',
    'Pouls très lent ou tension très basse, avec faiblesse ou vertiges',
    'unverified',
    { ages: FROM_6 }
  ),
  quinsy: sign(
    'quinsy',
    'Bouche qui s’ouvre à peine, voix étouffée, ou gorge enflée d’un seul côté',
    'unverified'
  ),
};
