import { DRINK, RELIEF } from '../care';
import { type Complaint, sign } from '../define';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { EARLY_PREGNANCY } from '../signs/maternal';
import { NERVES } from '../signs/nerves';
import { URINARY } from '../signs/urinary';

export const urine: Complaint = {
  code: 'urine',
  label: 'Problème urinaire',
  synonyms:
    'urine, uriner, pipi, cystite, infection urinaire, brûle en urinant, vessie, reins, calcul, colique néphrétique, flanc, prostate, sonde, sang dans l’urine',
  call: [GUT.aneurysm, NERVES.drowsy],
  emergency: [
    URINARY.retention,
    URINARY.colic,
    URINARY.flankFever,
    URINARY.testicle,
    sign(
      'urine-clots',
      'Caillots dans l’urine, sang après un choc, ou sonde bouchée ou sortie',
      'unverified'
    ),
    NERVES.sphincters,
    GENERAL.ketotic,
    GENERAL.dry,
    GENERAL.rigors,
    GENERAL.listless,
    GENERAL.afterSurgery,
    EARLY_PREGNANCY.pain,
    URINARY.rhabdomyolysis,
  ],
  alwaysConsult: 'Un trouble urinaire demande un avis, et souvent une analyse d’urine',
  advice: {
    prepare: 'Notez l’heure de la dernière urine et son aspect.',
    onTheWay: 'Un échantillon d’urine sera sans doute demandé à l’arrivée.',
    avoidUrgent:
      'Pas de grandes quantités de boisson si l’urine ne sort pas ou si le flanc fait mal.',
    callIf: 'Une confusion, une somnolence ou un malaise survient.',
    care: [DRINK, RELIEF],
    avoid: 'Pas de reste d’antibiotique : il fausserait l’analyse.',
    emergencyIf: 'Une fièvre avec mal au dos ou vomissements apparaît, ou l’urine ne sort plus.',
  },
};
