import { type Complaint, FROM_6, sign, UNDER_12 } from '../define';
import { CHEST } from './chest';
import { GUT } from './digestive';
import { GENERAL } from './general';
import { HARM } from './harm';
import { INJURY } from './injury';
import { EARLY_PREGNANCY } from './maternal';
import { NERVES } from './nerves';
import { SKIN } from './skin';
import { URINARY } from './urinary';

/** A head-to-toe survey, for complaints that point to no part of the body. */
export const SURVEY: Pick<Complaint, 'call' | 'emergency' | 'today' | 'situations'> = {
  call: [
    NERVES.collapse,
    NERVES.bleedingFaint,
    CHEST.withSweat,
    NERVES.thunderclap,
    NERVES.stiffNeck,
    NERVES.fontanelle,
    NERVES.sightLoss,
    NERVES.balance,
    GUT.vomitBlood,
    SKIN.anaphylaxis,
    HARM.attempt,
    INJURY.highEnergy,
    INJURY.coldLimb,
  ],
  emergency: [
    CHEST.breathlessAtRest,
    CHEST.laboured,
    CHEST.recentPressure,
    CHEST.racing,
    CHEST.hypertensiveCrisis,
    NERVES.fainted,
    NERVES.growingWeakness,
    NERVES.spasms,
    { ...SKIN.redEye, ages: FROM_6 },
    GENERAL.listless,
    GENERAL.inconsolable,
    GENERAL.refusesFeeds,
    GUT.rigid,
    GUT.blackStool,
    URINARY.retention,
    URINARY.testicle,
    EARLY_PREGNANCY.pain,
    GENERAL.dry,
    GENERAL.ketotic,
    GENERAL.tropics,
    GENERAL.rigors,
    GENERAL.afterSurgery,
    GUT.afterSurgery,
    INJURY.hotJoint,
    SKIN.spreadingFever,
    HARM.suicidal,
    HARM.psychosis,
    HARM.withdrawal,
    HARM.toxic,
    HARM.fumes,
    { ...HARM.battery, ages: UNDER_12 },
    HARM.sexualAssault,
    INJURY.afterHeadBlow,
    INJURY.blowOnThinner,
    INJURY.deformed,
    INJURY.deepWound,
    sign(
      'treatment-cut-off',
      'Dialyse ou insuline manquée, ou panne d’une sonde ou d’un appareil implanté',
      'unverified'
    ),
    GENERAL.dialysisOrAdrenal,
  ],
  today: [
    sign('worse-daily', 'Le problème s’aggrave nettement de jour en jour', 'unverified'),
    sign(
      'stops-daily-life',
      'Les activités de tous les jours sont devenues impossibles',
      'unverified',
      { ages: FROM_6 }
    ),
    sign(
      'medicine-problem',
      'Un médicament indispensable manque ou est mal supporté',
      'unverified'
    ),
    GENERAL.drinksLess,
    GENERAL.earlyDehydration,
    CHEST.shortOfBreath,
    INJURY.calf,
    SKIN.infected,
    URINARY.burning,
    GUT.jaundice,
    GENERAL.thirst,
    SKIN.bruises,
    URINARY.blood,
    GENERAL.pallor,
    GENERAL.weightLoss,
    GENERAL.bedridden,
  ],
  situations: {
    pregnant: 3,
    'weak-immunity': 3,
    'blood-thinner': 3,
    'chronic-illness': 3,
    'over-75': 3,
  },
};
