import { ADULT, BABY, CHILD, FROM_1, FROM_6, FROM_12, only, sign, UNDER_6 } from '../define';

/** The two yes/no questions that open every questionnaire. */
export const OPENING_SIGNS = [
  sign('unconscious', 'Inconscience, ou réveil très difficile', 'sepsis', {
    aid: 'unconscious',
    question: [
      only(ADULT, 'La personne est-elle inconsciente ou très difficile à réveiller ?'),
      only(CHILD, 'Votre enfant est-il inconscient ou très difficile à réveiller ?'),
    ],
    hint: [
      only(
        ADULT,
        'Dites aussi oui si elle ne reste pas éveillée quand on lui parle, ou si vous vous sentez perdre connaissance.'
      ),
      only(
        CHILD,
        'Il réagit à peine quand vous lui parlez et le touchez, ou rien ne le tient éveillé.'
      ),
    ],
  }),
  sign('struggling-to-breathe', 'Étouffement ou très grande peine à respirer', 'breath', {
    aid: 'choking',
    question: [
      only(ADULT, 'Avez-vous une très grande peine à respirer ?'),
      only(CHILD, 'Votre enfant a-t-il une très grande peine à respirer ?'),
    ],
    hint: [
      only(FROM_6, 'Au point d’étouffer ou de ne pas pouvoir dire une phrase.'),
      only(UNDER_6, 'Il étouffe, geint à chaque souffle, ou sa poitrine se creuse très fort.'),
    ],
  }),
];

export const VITAL = {
  chestPressure: sign(
    'chest-pressure',
    'Douleur qui serre ou écrase la poitrine et ne passe pas',
    'nhs/angina',
    { ages: FROM_12, aid: 'sit-up' }
  ),
  stroke: sign(
    'one-sided-or-speech',
    'Soudain, même un instant : parole troublée, bouche de travers ou un côté faible',
    'stroke',
    { ages: FROM_1, aid: 'stroke' }
  ),
  colour: sign('blue-or-grey', 'Lèvres bleues, ou peau grise ou marbrée', 'sepsis'),
  confusion: sign('confusion', 'Confusion nouvelle : propos ou gestes incohérents', 'sepsis', {
    ages: FROM_1,
  }),
  floppy: sign('floppy', 'Corps tout mou, regard qui ne réagit plus', 'under5', { ages: UNDER_6 }),
  pauses: sign('breathing-pauses', 'Pauses de plus de 10 secondes dans la respiration', 'under5', {
    ages: UNDER_6,
  }),
  cry: sign('odd-cry', 'Cri très faible ou très aigu, jamais entendu avant', 'under5', {
    ages: BABY,
  }),
  seizure: sign('seizing', 'Convulsions en ce moment', 'nhs/epilepsy', { aid: 'seizure' }),
  swelling: sign(
    'swollen-airway',
    'Langue, gorge ou lèvres qui enflent soudain (sauf lèvre cognée ou piquée)',
    'nhs/anaphylaxis',
    { aid: 'anaphylaxis' }
  ),
  bleeding: sign('heavy-bleeding', 'Sang qui gicle ou coule à flots, sans s’arrêter', 'wound', {
    aid: 'bleeding',
  }),
  purpura: sign(
    'glass-test',
    'Taches rouges ou violettes nouvelles, qui restent sous un verre appuyé',
    'sepsis'
  ),
};

/** Level-2 signs asked whatever the complaint. */
export const VERY_UNWELL = [
  sign(
    'parent-alarmed',
    'État très inhabituel, qui fait craindre quelque chose de grave',
    'under5',
    { ages: CHILD }
  ),
  sign('prostrate', 'Faiblesse générale extrême : impossible de se lever sans aide', 'unverified', {
    ages: ADULT,
  }),
];
