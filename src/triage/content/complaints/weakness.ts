import { NO_FOOD, NO_NSAID } from '../care';
import { ADULT, type Complaint, FROM_1, only, sign } from '../define';
import { GENERAL } from '../signs/general';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';
import { VITAL } from '../signs/vital';

export const weakness: Complaint = {
  code: 'weakness',
  label: 'Paralysie, trouble de la parole',
  synonyms:
    'AVC, attaque cérébrale, paralysé, bouche de travers, visage tombant, engourdi, engourdissement, fourmillements, fourmis, perte de force, parle mal, n’arrive plus à parler',
  ages: FROM_1,
  call: [
    VITAL.stroke,
    NERVES.passedStroke,
    NERVES.sightLoss,
    NERVES.balance,
    NERVES.thunderclap,
    INJURY.spine,
    INJURY.coldLimb,
    GENERAL.hypoglycaemia,
  ],
  emergency: [
    NERVES.growingWeakness,
    sign(
      'weakness-building',
      'Faiblesse ou peine à avaler qui augmente de jour en jour',
      'unverified'
    ),
    sign(
      'episode-days-ago',
      'Paralysie, trouble de la parole ou de la vue il y a quelques jours',
      'unverified'
    ),
    NERVES.saddle,
    NERVES.sphincters,
    INJURY.afterHeadBlow,
    NERVES.fainted,
    NERVES.spasms,
    GENERAL.dialysisOrAdrenal,
  ],
  alwaysConsult: 'Un trouble de la force, de la sensibilité ou de la parole demande un examen',
  situations: { 'blood-thinner': 2 },
  advice: {
    prepare: 'Notez la dernière heure à laquelle tout était normal.',
    onTheWay: 'Prévoyez un appui pour marcher, afin d’éviter une chute.',
    avoidUrgent: [NO_FOOD, NO_NSAID],
    callIf: 'Un côté faiblit, ou la parole, la vue ou la respiration se trouble, même un instant.',
    care: 'Notez les zones touchées, ainsi que l’heure et la durée de chaque épisode.',
    avoid: [
      'Pas de baignade ni d’activité en hauteur.',
      only(ADULT, 'Ne conduisez pas avant l’examen.'),
    ],
    emergencyIf: 'Le trouble s’étend. S’il touche soudain un côté ou la parole, appelez le 144.',
  },
};
