import { COLD_PACK, NO_NSAID, RELIEF } from '../care';
import { ADULT, BABY, CHILD, type Complaint, FROM_1, FROM_6, FROM_12, only, sign } from '../define';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';

export const headInjury: Complaint = {
  code: 'head-injury',
  label: 'Choc à la tête',
  synonyms:
    'tombé sur la tête, coup à la tête, cogné la tête, tapé la tête, chute sur la tête, bosse, commotion, traumatisme crânien, assommé, tombé du lit, table à langer',
  call: [
    INJURY.highEnergy,
    INJURY.spine,
    INJURY.skull,
    INJURY.skullLeak,
    INJURY.seizureAfterBlow,
    NERVES.drowsy,
    sign(
      'sight-or-gait-after-blow',
      'Depuis le choc : vue double ou perdue, ou peine à marcher droit ou à bouger',
      'head',
      { ages: FROM_1, aid: 'spine' }
    ),
  ],
  emergency: [
    INJURY.knockedOut,
    sign('vomit-after-blow', 'Vomissement, ou mal de tête qui ne passe pas', 'head', {
      ages: FROM_1,
    }),
    sign('baby-after-blow', 'Vomissement, bosse ou bleu à la tête depuis le choc', 'unverified', {
      ages: BABY,
    }),
    INJURY.behaviourChange,
    sign('scalp-wound', 'Plaie ouverte, ou bosse de plus de 5 cm', 'head'),
    INJURY.jaw,
    INJURY.brainSurgery,
    sign('blow-intoxicated', 'Alcool ou drogue consommés avant le choc', 'head', { ages: FROM_12 }),
    INJURY.fellFromFaint,
    HARM.inflicted,
  ],
  alwaysConsult: only(BABY, 'Avant un an, tout choc à la tête demande un avis médical'),
  today: [
    sign('foggy-after-blow', 'Étourdissements, nausée ou peine à se concentrer', 'unverified', {
      ages: FROM_6,
    }),
    INJURY.tetanus,
    SKIN.infected,
  ],
  consultAfterDays: 7,
  situations: { 'under-3-months': 2, 'blood-thinner': 2, 'over-75': 3 },
  advice: {
    prepare: 'Notez l’heure du choc et, pour une chute, sa hauteur.',
    onTheWay: 'Quelqu’un doit surveiller l’état d’éveil pendant tout le trajet.',
    avoidUrgent: [NO_NSAID, 'Aucun calmant.'],
    callIf: 'Une somnolence, des convulsions ou une faiblesse apparaissent.',
    care: [
      COLD_PACK,
      'Un adulte doit rester sur place pendant 24 heures.',
      only(
        CHILD,
        'Votre enfant peut dormir : vérifiez de temps en temps qu’il réagit normalement.'
      ),
      RELIEF,
    ],
    avoid: [
      NO_NSAID,
      only(FROM_6, 'Pas de sport et peu d’écrans pendant 2 jours.'),
      only(ADULT, 'Ni alcool ni somnifère.'),
    ],
    emergencyIf: 'Un vomissement, une douleur croissante ou un comportement inhabituel apparaît.',
    consultIf: 'Une gêne persiste. Vomissement ou comportement inhabituel : allez aux urgences.',
  },
};
