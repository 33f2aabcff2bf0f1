import { NO_FOOD } from '../care';
import { ADULT, type Complaint, FROM_1, FROM_12, sign, UNDER_12 } from '../define';
import { CHEST } from '../signs/chest';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { VITAL } from '../signs/vital';

export const chestPain: Complaint = {
  code: 'chest-pain',
  label: 'Douleur dans la poitrine',
  synonyms:
    'mal au cœur, thorax, thoracique, infarctus, crise cardiaque, oppression, serrement, angine de poitrine, côtes, sternum, point de côté',
  ages: FROM_1,
  call: [
    VITAL.chestPressure,
    CHEST.withBreathless,
    CHEST.spreading,
    CHEST.withSweat,
    CHEST.tearing,
    sign(
      'angina-unrelieved',
      'Douleur cardiaque connue, que ni le repos ni le spray ne calment',
      'nhs/angina',
      { ages: ADULT, aid: 'sit-up' }
    ),
    CHEST.burning,
  ],
  emergency: [
    CHEST.recentPressure,
    sign(
      'chest-on-exertion',
      'Douleur nouvelle à l’effort, ou qui vient de plus en plus facilement',
      'unverified'
    ),
    CHEST.breathlessAtRest,
    CHEST.laboured,
    CHEST.racing,
    INJURY.calf,
    CHEST.clotRisk,
    CHEST.coughBlood,
    sign(
      'chest-lying-down',
      'Douleur vive en position couchée, soulagée en se penchant en avant',
      'nhs/pericarditis',
      { ages: FROM_12 }
    ),
    sign(
      'chest-blow-or-drug',
      'Douleur apparue après un choc violent ou une prise de drogue',
      'unverified'
    ),
    { ...HARM.battery, ages: UNDER_12 },
  ],
  alwaysConsult: 'Une douleur dans la poitrine demande toujours un avis médical',
  situations: { 'weak-immunity': 2, 'chronic-illness': 2, 'over-75': 2 },
  advice: {
    prepare: 'Notez quand la douleur a commencé et ce qui l’a déclenchée.',
    onTheWay: 'Privilégiez la position assise et le moins de marche possible.',
    avoidUrgent: ['Aucun effort.', NO_FOOD],
    callIf: 'La douleur serre, revient ou s’étend, ou des sueurs ou un manque d’air apparaissent.',
    care: 'Prévoyez du repos et notez ce qui déclenche la douleur.',
    avoid: 'Pas de sport ni d’effort avant l’examen.',
    emergencyIf:
      'La douleur augmente ou vient à l’effort. Si elle serre ou coupe le souffle, appelez le 144.',
  },
};
