import { NO_NSAID, RELIEF } from '../care';
import { BABY, CHILD_FROM_1, type Complaint, FROM_6, FROM_12, only, sign } from '../define';
import { CHEST } from '../signs/chest';
import { GENERAL } from '../signs/general';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';
import { URINARY } from '../signs/urinary';

export const limbPain: Complaint = {
  code: 'limb-pain',
  label: 'Bras ou jambe : douleur, gonflement',
  synonyms:
    'jambe, bras, articulation, genou, hanche, épaule, coude, pied, main, mollet, jambe gonflée, chevilles enflées, boite, boiterie, phlébite, thrombose, goutte, arthrose, tendinite, crampe, courbatures',
  call: [CHEST.clotLeg, INJURY.coldLimb, CHEST.spreading, CHEST.withSweat, INJURY.hip],
  emergency: [
    INJURY.hotJoint,
    sign('limp-fever', 'Boiterie avec de la fièvre', 'limp', { ages: CHILD_FROM_1 }),
    INJURY.deformed,
    SKIN.spreadingFever,
    SKIN.necrosis,
    SKIN.infectedHand,
    GENERAL.afterSurgery,
    sign(
      'whole-limb-swollen',
      'Une jambe très enflée et tendue, ou enflée après opération ou alitement',
      'unverified',
      { ages: FROM_12 }
    ),
    NERVES.growingWeakness,
    NERVES.sphincters,
    CHEST.breathlessAtRest,
    NERVES.spasms,
    URINARY.rhabdomyolysis,
  ],
  today: [
    INJURY.calf,
    sign(
      'leg-after-immobility',
      'Mal à une jambe après un long trajet, une opération, un plâtre ou un alitement',
      'unverified',
      { ages: FROM_12 }
    ),
    SKIN.infected,
    sign(
      'swollen-joint',
      'Une articulation soudain enflée, rouge ou chaude',
      'nhs/septic-arthritis'
    ),
    INJURY.hardToUse,
    sign('limp-two-days', 'Boiterie depuis plus de 2 jours', 'limp', { ages: CHILD_FROM_1 }),
    sign('both-ankles', 'Les deux chevilles enflent de plus en plus', 'unverified', {
      ages: FROM_6,
    }),
    NERVES.weakFoot,
    SKIN.diabeticFoot,
  ],
  consultAfterDays: 21,
  consultFromFeverC: 38,
  alwaysConsult: only(BABY, 'Avant un an, un membre douloureux ou enflé doit être examiné'),
  situations: { pregnant: 3, 'weak-immunity': 3, 'blood-thinner': 3 },
  advice: {
    prepare: 'Notez tout voyage, opération ou infection de ces dernières semaines.',
    onTheWay: 'Soutenez le membre et ôtez ce qui le serre.',
    avoidUrgent: ['Ne massez pas le membre.', NO_NSAID],
    callIf: 'Un manque d’air ou une douleur dans la poitrine survient, ou le membre devient froid.',
    care: ['Ménagez le membre, avec des mouvements doux.', RELIEF],
    avoid: 'Pas d’effort qui réveille la douleur, ni de massage sur une zone enflée.',
    emergencyIf:
      'Une fièvre apparaît ou le gonflement s’étend. Si le souffle manque, appelez le 144.',
    consultIf: [
      'Un gonflement ou une rougeur apparaît, ou la douleur dure 2 semaines.',
      only(CHILD_FROM_1, 'Votre enfant boite plus de 2 jours.'),
    ],
  },
};
