import { DRINK, NO_NSAID, RELIEF } from '../care';
import { ADULT, CHILD, type Complaint, FROM_1, FROM_12, only, sign } from '../define';
import { CHEST } from '../signs/chest';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { INJURY } from '../signs/injury';
import { EARLY_PREGNANCY } from '../signs/maternal';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';
import { URINARY } from '../signs/urinary';

export const fever: Complaint = {
  code: 'fever',
  label: 'Fièvre',
  synonyms:
    'température, fébrile, fiévreux, fiévreuse, chaud, chaude, brûlant, frissons, état grippal, infection, paludisme, malaria, retour de voyage, méningite',
  call: [
    NERVES.stiffNeck,
    NERVES.fontanelle,
    { ...CHEST.drooling, ages: FROM_1 },
    NERVES.drowsy,
    sign('feels-like-dying', 'État qui s’effondre, avec l’impression de mourir', 'sepsis', {
      ages: FROM_12,
    }),
  ],
  emergency: [
    CHEST.breathlessAtRest,
    CHEST.laboured,
    GENERAL.listless,
    GENERAL.inconsolable,
    GENERAL.refusesFeeds,
    GENERAL.dry,
    GENERAL.rigors,
    GENERAL.feverRash,
    GENERAL.kawasaki,
    GENERAL.tropics,
    GENERAL.afterSurgery,
    sign(
      'fever-with-device',
      'Fièvre avec un cathéter, une sonde, une valve ou une drogue injectée',
      'unverified'
    ),
    EARLY_PREGNANCY.afterLoss,
    GENERAL.toxicShock,
    SKIN.spreadingFever,
    { ...CHEST.quinsy, ages: FROM_1 },
    INJURY.hotJoint,
    URINARY.flankFever,
    GUT.rigid,
    { ...NERVES.fainted, ages: CHILD },
  ],
  today: [
    GENERAL.longFever,
    GENERAL.bedridden,
    GENERAL.drinksLess,
    sign(
      'pale-or-shivering',
      'Grands frissons, ou pâleur et abattement même quand la fièvre baisse',
      'fever',
      { ages: CHILD }
    ),
    sign(
      'fever-ear-or-throat',
      'Mal à une oreille, ou fort mal de gorge sans toux ni rhume',
      'unverified',
      { ages: FROM_1 }
    ),
    URINARY.burning,
    CHEST.shortOfBreath,
    SKIN.infected,
    SKIN.tick,
    sign('fever-and-spots', 'Éruption apparue avec la fièvre', 'nhs/measles', {
      aid: 'contagious',
    }),
    GUT.keepsNothing,
    { ...CHEST.pleuriticPain, ages: ADULT },
  ],
  consultAfterDays: 7,
  situations: {
    'under-3-months': 2,
    pregnant: 3,
    'weak-immunity': 2,
    'chronic-illness': 3,
    'over-65': 3,
  },
  advice: {
    prepare: 'Notez les températures mesurées et l’heure du dernier médicament.',
    onTheWay: ['Choisissez des habits légers.', DRINK],
    avoidUrgent: ['Pas de bain froid.', NO_NSAID],
    callIf:
      'Des taches violettes, des convulsions, une somnolence ou une peine à respirer apparaissent.',
    care: [DRINK, 'Prévoyez du repos, des habits légers et une pièce fraîche.', RELIEF],
    avoid: ['Pas de bain froid ni de couvertures en plus.', NO_NSAID],
    emergencyIf:
      'Boire devient impossible ou l’état se dégrade. Nuque raide ou taches violettes : appelez le 144.',
    consultIf: [
      only(CHILD, 'Votre enfant boit moins, ou reste abattu quand la fièvre baisse.'),
      only(FROM_1, 'La fièvre dure 3 jours, atteint 40 °C ou un nouveau signe apparaît.'),
    ],
  },
};
