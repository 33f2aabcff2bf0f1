import { COLD_PACK, NO_FOOD, RELIEF } from '../care';
import { BABY, type Complaint, FROM_1, FROM_6, only, sign, UNDER_12 } from '../define';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';

export const limbInjury: Complaint = {
  code: 'limb-injury',
  label: 'Entorse, fracture, coup sur un membre',
  synonyms:
    'cassé, tordu, foulé, foulure, cheville, poignet, doigt, orteil, bras cassé, jambe cassée, luxation, déboîté, claquage, tombé sur le bras, blessure de sport, plâtre, hématome',
  call: [INJURY.severed, INJURY.hip, INJURY.highEnergy, INJURY.spine],
  emergency: [
    INJURY.deformed,
    INJURY.numb,
    sign(
      'cold-beyond',
      'Doigts ou orteils froids, blancs ou bleus au-delà de la blessure',
      'unverified'
    ),
    INJURY.deepWound,
    sign('limb-unusable', 'Impossible de faire un pas, ou de se servir du bras', 'unverified', {
      ages: FROM_1,
    }),
    sign('tight-limb', 'Membre dur et tendu, ou douleur qui monte sous un plâtre', 'unverified'),
    INJURY.knockedOut,
    INJURY.fellFromFaint,
    HARM.inflicted,
    { ...INJURY.hotJoint, ages: UNDER_12 },
  ],
  today: [
    INJURY.hardToUse,
    INJURY.swelling,
    sign(
      'finger-broken',
      'Doigt ou orteil peut-être cassé, ou douleur vive en un point de l’os',
      'bone'
    ),
    sign(
      'joint-gives-way',
      'Articulation qui lâche ou se bloque, ou claquement ressenti',
      'unverified',
      { ages: FROM_6 }
    ),
    INJURY.tetanus,
  ],
  consultAfterDays: 21,
  consultFromFeverC: 38,
  alwaysConsult: only(BABY, 'Avant un an, tout membre blessé doit être examiné'),
  situations: { 'under-3-months': 2, 'blood-thinner': 3, 'over-75': 3 },
  advice: {
    prepare: 'Ôtez ce qui serre le membre blessé (bague, bracelet, montre) avant qu’il enfle.',
    onTheWay: ['Calez le membre tel qu’il est.', COLD_PACK],
    avoidUrgent: ['N’essayez pas de redresser le membre.', NO_FOOD],
    callIf: 'Un malaise survient ou la douleur empêche tout déplacement.',
    care: ['Mettez le membre au repos, surélevé.', COLD_PACK, RELIEF],
    avoid: 'Ni chaleur, ni massage, ni effort pendant 3 jours.',
    emergencyIf: 'Le membre devient froid, bleu ou insensible, ou la douleur ne cesse de monter.',
    consultIf: 'Le gonflement augmente ou la gêne ne diminue pas en 3 jours.',
  },
};
