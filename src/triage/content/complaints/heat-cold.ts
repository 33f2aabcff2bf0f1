import { DRINK } from '../care';
import { ADULT, type Complaint, only, sign } from '../define';
import { CHEST } from '../signs/chest';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { URINARY } from '../signs/urinary';

export const heatCold: Complaint = {
  code: 'heat-cold',
  label: 'Coup de chaleur, grand froid',
  synonyms: 'insolation, canicule, soleil, hypothermie, gelure, engelure, gelé',
  call: [
    sign('heat-collapse', 'Confusion, convulsions ou évanouissement à la chaleur', 'heat', {
      aid: 'cooling',
    }),
    sign('heat-unrelieved', 'Peau brûlante, ou aucun mieux après 30 minutes au frais', 'heat', {
      aid: 'cooling',
    }),
    sign(
      'cold-slowed',
      'Corps très froid, avec somnolence ou respiration ralentie',
      'nhs/hypothermia',
      { aid: 'warming' }
    ),
  ],
  emergency: [
    sign(
      'frostbite',
      'Peau dure, insensible ou couverte de cloques après le froid',
      'nhs/frostbite',
      { aid: 'warming' }
    ),
    GENERAL.dry,
    GENERAL.listless,
    URINARY.rhabdomyolysis,
    CHEST.racing,
  ],
  today: [
    sign(
      'heat-exhaustion',
      'Épuisement, crampes ou nausées qui reviennent malgré le repos au frais',
      'heat',
      { aid: 'cooling' }
    ),
    sign('no-shelter', 'Aucun endroit où se mettre au frais ou au chaud', 'unverified'),
    GENERAL.drinksLess,
    GUT.keepsNothing,
  ],
  consultAfterDays: 2,
  consultFromFeverC: 38,
  situations: { 'under-3-months': 2, pregnant: 3, 'chronic-illness': 3, 'over-75': 3 },
  advice: {
    prepare: 'Notez la durée de l’exposition à la chaleur ou au froid.',
    onTheWay: 'Continuez à rafraîchir ou à réchauffer doucement pendant le trajet.',
    avoidUrgent: [
      'Pas de médicament contre la fièvre. Ne frottez pas une peau gelée.',
      only(ADULT, 'Pas d’alcool.'),
    ],
    callIf: 'Une confusion, une somnolence ou des convulsions apparaissent.',
    care: [
      'Après la chaleur : repos au frais et linges humides. Après le froid : habits secs et couverture.',
      DRINK,
    ],
    avoid: 'Ni effort ni nouvelle exposition pendant 2 jours.',
    emergencyIf:
      'Boire devient impossible ou la peau reste insensible. En cas de confusion, appelez le 144.',
    consultIf:
      'La fatigue dure jusqu’à demain. Sans mieux après 30 minutes au frais, appelez le 144.',
  },
};
