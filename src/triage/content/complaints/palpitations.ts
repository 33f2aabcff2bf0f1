import { ADULT, type Complaint, FROM_6, only, sign } from '../define';
import { CHEST } from '../signs/chest';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { NERVES } from '../signs/nerves';

export const palpitations: Complaint = {
  code: 'palpitations',
  label: 'Palpitations, tension',
  synonyms:
    'cœur qui bat vite, cœur qui s’emballe, tachycardie, arythmie, pouls, battements, hypertension, pression artérielle, pacemaker',
  ages: FROM_6,
  call: [
    NERVES.heartFaint,
    sign(
      'palpitations-and-chest',
      'Palpitations avec douleur dans la poitrine ou net manque d’air',
      'breath',
      { aid: 'sit-up' }
    ),
    NERVES.collapse,
    NERVES.thunderclap,
    NERVES.sightLoss,
  ],
  emergency: [
    CHEST.racing,
    sign(
      'palpitations-heart-disease',
      'Palpitations avec une maladie du cœur, ou choc d’un défibrillateur',
      'unverified'
    ),
    sign(
      'palpitations-exercise',
      'Palpitations anormales apparues pendant un effort',
      'unverified'
    ),
    CHEST.slowPulse,
    CHEST.hypertensiveCrisis,
    CHEST.breathlessAtRest,
    CHEST.recentPressure,
    GUT.blackStool,
    GENERAL.dialysisOrAdrenal,
  ],
  today: [
    sign(
      'palpitations-repeated',
      'Palpitations de plusieurs minutes, ou qui se répètent',
      'unverified'
    ),
    sign('pressure-high', 'Tension à 160/100 ou plus à plusieurs mesures', 'unverified'),
    CHEST.shortOfBreath,
    GENERAL.weightLoss,
  ],
  consultAfterDays: 7,
  consultFromFeverC: 38,
  situations: { pregnant: 3, 'chronic-illness': 3, 'over-75': 3 },
  advice: {
    prepare: 'Notez l’heure du début, et le pouls ou la tension s’ils ont été mesurés.',
    onTheWay: 'Privilégiez la position assise et une respiration lente.',
    avoidUrgent: 'Ni effort, ni excitant, ni médicament en plus du traitement prescrit.',
    callIf: 'Un malaise, une douleur dans la poitrine ou un manque d’air survient.',
    care: 'Prévoyez du repos. Notez l’heure, la durée et le pouls de chaque épisode.',
    avoid: ['Pas de caféine ni de boisson énergisante.', only(ADULT, 'Ni alcool ni tabac.')],
    emergencyIf:
      'Le cœur s’emballe sans se calmer. En cas de malaise ou de douleur, appelez le 144.',
    consultIf: 'Les épisodes reviennent ou durent plus longtemps.',
  },
};
