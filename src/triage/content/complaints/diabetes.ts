import { DRINK } from '../care';
import { CHILD, type Complaint, sign } from '../define';
import { CHEST } from '../signs/chest';
import { GENERAL } from '../signs/general';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';

export const diabetes: Complaint = {
  code: 'diabetes',
  label: 'Diabète, taux de sucre',
  synonyms: 'diabétique, glycémie, hypoglycémie, hyperglycémie, insuline, acétone, cétones, soif',
  call: [GENERAL.hypoglycaemia, NERVES.drowsy, CHEST.withSweat],
  emergency: [
    sign(
      'sugar-stays-low',
      'Sucre qui reste sous 4 mmol/l malgré deux prises de sucre',
      'unverified',
      { aid: 'low-sugar' }
    ),
    sign(
      'too-much-insulin',
      'Beaucoup trop d’insuline ou de comprimés contre le diabète',
      'unverified',
      { aid: 'low-sugar', line: 'poison' }
    ),
    GENERAL.diabeticVomiting,
    GENERAL.ketotic,
    sign(
      'ketones',
      'Cétones au-dessus de 3 mmol/l dans le sang, ou de 2+ dans l’urine',
      'nhs/diabetic-ketoacidosis'
    ),
    sign(
      'sugar-very-high',
      'Sucre au-dessus de 20 mmol/l, ou élevé avec une respiration rapide',
      'unverified'
    ),
    sign('child-thirst', 'Soif nouvelle et perte de poids, sans diabète connu', 'unverified', {
      ages: CHILD,
    }),
    SKIN.spreadingFever,
    SKIN.necrosis,
  ],
  today: [
    sign('low-sugar', 'Sucre sous 4 mmol/l, ou sueurs et tremblements', 'unverified', {
      aid: 'low-sugar',
    }),
    sign('sugar-stays-high', 'Sucre qui reste élevé malgré le traitement', 'unverified'),
    GENERAL.thirst,
    SKIN.diabeticFoot,
  ],
  alwaysConsult: 'Un diabète déréglé ou soupçonné demande un avis le jour même',
  advice: {
    prepare: 'Notez les dernières glycémies et les traitements pris.',
    onTheWay: 'Prenez avec vous du sucre, et le lecteur et l’insuline s’il y en a.',
    avoidUrgent: 'Pas d’effort, ni d’insuline en dehors du plan prescrit.',
    callIf: 'Une somnolence, une confusion ou une respiration profonde et rapide apparaît.',
    care: [
      'Si vous avez un lecteur, mesurez souvent le sucre, et les cétones s’il est élevé.',
      DRINK,
    ],
    avoid: 'N’arrêtez pas l’insuline sans avis, même sans appétit.',
    emergencyIf: 'Des vomissements apparaissent, les cétones montent ou le sucre reste bas.',
  },
};
