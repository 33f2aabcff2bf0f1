import { DRINK, NO_NSAID, RELIEF } from '../care';
import { ADULT, type Complaint, FROM_1, FROM_6, sign, UNDER_12 } from '../define';
import { CHEST } from '../signs/chest';
import { GENERAL } from '../signs/general';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';

export const headache: Complaint = {
  code: 'headache',
  label: 'Mal à la tête',
  synonyms: 'maux de tête, migraine, céphalée, crâne, tempes, front',
  ages: FROM_1,
  call: [
    NERVES.thunderclap,
    NERVES.stiffNeck,
    GENERAL.feverRash,
    NERVES.sightLoss,
    NERVES.balance,
    NERVES.passedStroke,
    NERVES.meningism,
    NERVES.drowsy,
  ],
  emergency: [
    INJURY.afterHeadBlow,
    INJURY.blowOnThinner,
    sign('worst-headache', 'Mal de tête violent, comme jamais auparavant', 'unverified'),
    SKIN.redEye,
    NERVES.arteritis,
    sign(
      'headache-blurred',
      'Vue floue qui persiste, en dehors d’une migraine habituelle',
      'headache',
      { ages: FROM_6 }
    ),
    CHEST.hypertensiveCrisis,
    HARM.fumes,
    GENERAL.tropics,
    NERVES.fainted,
    INJURY.brainSurgery,
  ],
  today: [
    sign('headache-growing', 'Mal de tête qui augmente malgré les antidouleurs', 'headache'),
    sign(
      'headache-on-waking',
      'Mal de tête qui réveille la nuit, ou présent à chaque réveil',
      'headache'
    ),
    sign(
      'headache-vomiting',
      'Vomissements, ou besoin inhabituel de rester dans le noir',
      'headache'
    ),
    sign('new-squint', 'Un œil qui se met à loucher', 'headache', { ages: UNDER_12 }),
    sign('new-headache-over-50', 'Mal de tête d’un genre nouveau, après 50 ans', 'unverified', {
      ages: ADULT,
    }),
    SKIN.tick,
  ],
  consultAfterDays: 2,
  consultFromFeverC: 39,
  situations: { pregnant: 3, 'weak-immunity': 3, 'blood-thinner': 3, 'over-75': 3 },
  advice: {
    prepare: 'Notez quand le mal de tête a commencé et les médicaments déjà pris.',
    onTheWay: 'Limitez la lumière et le bruit pendant le trajet.',
    avoidUrgent: NO_NSAID,
    callIf: 'Une somnolence, une nuque raide ou un trouble de la parole ou de la force apparaît.',
    care: ['Prévoyez du repos dans une pièce calme.', DRINK, RELIEF],
    avoid: 'Évitez les écrans, les repas sautés et les antidouleurs plus de 3 jours de suite.',
    emergencyIf:
      'La douleur ne cesse d’augmenter. Si elle explose ou si la nuque se raidit, appelez le 144.',
    consultIf: 'Le mal de tête dure 3 jours, revient souvent ou fait vomir.',
  },
};
