import { type Complaint, sign } from '../define';
import { GENERAL } from '../signs/general';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';
import { VITAL } from '../signs/vital';

export const wound: Complaint = {
  code: 'wound',
  label: 'Plaie, coupure',
  synonyms:
    'coupé, blessure, blessé, saigne, saignement, hémorragie, entaille, écorchure, éraflure, couteau, clou, écharde, points de suture, cicatrice, panaris, aiguille',
  call: [VITAL.bleeding, INJURY.stab, INJURY.severed],
  emergency: [
    INJURY.deepWound,
    sign(
      'object-in-wound',
      'Verre, métal ou autre objet planté dans la plaie',
      'nhs/cuts-and-grazes',
      { aid: 'embedded' }
    ),
    INJURY.numb,
    sign('face-or-palm-cut', 'Coupure importante au visage ou à la paume', 'nhs/cuts-and-grazes'),
    SKIN.necrosis,
    SKIN.spreadingFever,
    SKIN.infectedHand,
    GENERAL.afterSurgery,
    NERVES.spasms,
    INJURY.afterHeadBlow,
    INJURY.blowOnThinner,
    HARM.needle,
    HARM.selfHarm,
    HARM.inflicted,
  ],
  today: [
    sign(
      'dirty-or-long-wound',
      'Plaie de plus de 5 cm, ou encore sale après lavage',
      'nhs/cuts-and-grazes'
    ),
    sign(
      'puncture',
      'Plaie due à un clou ou à une morsure, ou cicatrice qui se rouvre',
      'unverified'
    ),
    SKIN.infected,
    INJURY.tetanus,
    SKIN.diabeticFoot,
  ],
  consultAfterDays: 21,
  consultFromFeverC: 38,
  situations: { 'weak-immunity': 3, 'blood-thinner': 3 },
  advice: {
    prepare: 'Notez l’heure de la blessure et préparez le carnet de vaccination.',
    onTheWay: 'Couvrez la plaie d’un linge propre et surélevez-la.',
    avoidUrgent: 'Ne retirez pas un objet planté et ne mettez aucun produit dans la plaie.',
    callIf: 'Le sang traverse le pansement malgré la pression, ou un malaise survient.',
    care: 'Appuyez jusqu’à l’arrêt du sang, rincez à l’eau, désinfectez et posez un pansement.',
    avoid: 'Ni coton ni alcool sur la plaie, et pas de baignade.',
    emergencyIf: 'Le saignement reprend sans s’arrêter, ou une rougeur s’étend avec de la fièvre.',
    consultIf: 'La plaie rougit, chauffe, coule ou ne se ferme pas.',
  },
};
