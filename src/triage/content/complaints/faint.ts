import { DRINK } from '../care';
import { ADULT, type Complaint, FROM_1, FROM_12, only, sign, UNDER_12 } from '../define';
import { CHEST } from '../signs/chest';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { EARLY_PREGNANCY } from '../signs/maternal';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';

export const faint: Complaint = {
  code: 'faint',
  label: 'Malaise, vertiges',
  synonyms:
    'évanoui, évanouissement, syncope, perte de connaissance, inconscient, dans les pommes, tête qui tourne, étourdissement, tournis, équilibre',
  ages: FROM_1,
  call: [
    sign(
      'faint-unrecovered',
      'Évanouissement de plus d’une minute, ou sans retour à la normale',
      'faint',
      { aid: 'lie-down' }
    ),
    sign(
      'faint-exercise-or-lying',
      'Évanouissement en plein effort ou en position couchée',
      'faint',
      { aid: 'lie-down' }
    ),
    NERVES.heartFaint,
    sign(
      'faint-jerks-or-injury',
      'Évanouissement avec des secousses ou une blessure sérieuse',
      'faint'
    ),
    NERVES.bleedingFaint,
    NERVES.collapse,
    NERVES.sightLoss,
    NERVES.balance,
    NERVES.passedStroke,
    NERVES.thunderclap,
    EARLY_PREGNANCY.collapse,
    GUT.aneurysm,
    SKIN.anaphylaxis,
    CHEST.withSweat,
    CHEST.withBreathless,
    GENERAL.hypoglycaemia,
  ],
  emergency: [
    NERVES.vertigoDeaf,
    sign(
      'faint-at-risk',
      'Évanouissement avec maladie du cœur, grossesse, ou après 65 ans',
      'unverified',
      { ages: FROM_12 }
    ),
    sign(
      'faint-young',
      'Évanouissement sans cause évidente, ou avec une maladie du cœur',
      'unverified',
      { ages: UNDER_12 }
    ),
    CHEST.racing,
    CHEST.slowPulse,
    CHEST.hypertensiveCrisis,
    CHEST.breathlessAtRest,
    GUT.blackStool,
    GENERAL.dry,
    GENERAL.ketotic,
    INJURY.afterHeadBlow,
    INJURY.blowOnThinner,
    HARM.fumes,
    EARLY_PREGNANCY.pain,
    GENERAL.dialysisOrAdrenal,
  ],
  today: [
    sign('brief-faint', 'Bref évanouissement, avec retour complet à la normale', 'faint'),
    sign(
      'spinning',
      'Tout tourne, de façon répétée ou avec vomissements, fièvre ou mal de tête',
      'vertigo'
    ),
    sign(
      'dizzy-standing',
      'Étourdissements à chaque lever, ou depuis un nouveau médicament',
      'nhs/dehydration'
    ),
    GENERAL.pallor,
  ],
  consultAfterDays: 2,
  consultFromFeverC: 38,
  situations: { pregnant: 3, 'blood-thinner': 3, 'chronic-illness': 3, 'over-75': 3 },
  advice: {
    prepare: 'Notez la durée du malaise et ce que les témoins ont vu.',
    onTheWay: 'Au moindre étourdissement : position allongée, jambes levées.',
    avoidUrgent: 'Pas de lever brusque ni de marche sans appui.',
    callIf: 'Le malaise recommence, ou la parole, la vue ou la force se trouble.',
    care: [DRINK, 'Si la tête tourne : position allongée, puis lever par étapes.'],
    avoid: [
      'Évitez la chaleur, les hauteurs et la station debout prolongée.',
      only(ADULT, 'Ne conduisez pas tant que la tête tourne.'),
    ],
    emergencyIf:
      'Un évanouissement survient ou l’audition baisse. Parole ou marche troublée : appelez le 144.',
    consultIf: 'Les vertiges reviennent ou durent encore demain.',
  },
};
