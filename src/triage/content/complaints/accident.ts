import { COLD_PACK, NO_FOOD, NO_NSAID, RELIEF } from '../care';
import { BABY, type Complaint, FROM_1, only, sign, UNDER_12 } from '../define';
import { CHEST } from '../signs/chest';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';

export const accident: Complaint = {
  code: 'accident',
  label: 'Chute, accident, agression',
  synonyms:
    'tombé, tomber, renversé, voiture, vélo, moto, trottinette, ski, escalier, échelle, frappé, bagarre, violence, noyade, noyé, étranglé',
  call: [
    INJURY.highEnergy,
    INJURY.spine,
    INJURY.skull,
    INJURY.skullLeak,
    INJURY.stab,
    INJURY.severed,
    INJURY.hip,
    sign(
      'drowning-or-crush',
      'Noyade, étranglement ou écrasement, même si tout semble aller',
      'unverified'
    ),
    CHEST.withBreathless,
    NERVES.collapse,
    NERVES.drowsy,
    HARM.smoke,
  ],
  emergency: [
    INJURY.knockedOut,
    INJURY.afterHeadBlow,
    INJURY.deformed,
    INJURY.numb,
    INJURY.deepWound,
    sign(
      'trunk-after-blow',
      'Forte douleur au ventre, aux côtes ou au dos, ou sang dans l’urine',
      'belly'
    ),
    INJURY.fellFromFaint,
    HARM.sexualAssault,
    HARM.inflicted,
    { ...INJURY.behaviourChange, ages: UNDER_12 },
  ],
  today: [
    INJURY.hardToUse,
    INJURY.swelling,
    sign('sore-neck-or-ribs', 'Nuque raide, ou côtes douloureuses en respirant', 'unverified', {
      ages: FROM_1,
    }),
    INJURY.tetanus,
  ],
  consultAfterDays: 7,
  alwaysConsult: only(BABY, 'Avant un an, tout accident demande un avis médical'),
  situations: { 'under-3-months': 2, pregnant: 3, 'blood-thinner': 2, 'over-75': 3 },
  advice: {
    prepare: 'Notez l’heure et les circonstances de l’accident.',
    onTheWay: 'Calez la partie blessée et couvrez les plaies.',
    avoidUrgent: ['Ne remettez rien en place.', NO_FOOD],
    callIf: 'Une pâleur, une somnolence ou une peine à respirer apparaît.',
    care: [COLD_PACK, 'Prévoyez du repos et de la compagnie pendant 24 heures.', RELIEF],
    avoid: ['Ni massage ni chaleur sur les bleus.', NO_NSAID],
    emergencyIf: 'Un vomissement, un mal de ventre ou du sang dans l’urine apparaît.',
    consultIf: 'Une douleur augmente ou gêne encore après 3 jours.',
  },
};
