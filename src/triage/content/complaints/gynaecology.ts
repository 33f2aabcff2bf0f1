import { NO_FOOD, NO_NSAID, RELIEF } from '../care';
import { type Complaint, FROM_12, sign } from '../define';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { HARM } from '../signs/harm';
import { EARLY_PREGNANCY } from '../signs/maternal';
import { NERVES } from '../signs/nerves';
import { URINARY } from '../signs/urinary';

export const gynaecology: Complaint = {
  code: 'gynaecology',
  label: 'Règles, pertes, seins',
  synonyms:
    'gynécologie, règles douloureuses, saignement vaginal, vagin, vulve, mycose vaginale, pertes blanches, démangeaisons intimes, ovaire, tampon, stérilet, mastite',
  ages: FROM_12,
  specialty: 'maternity',
  call: [EARLY_PREGNANCY.collapse, NERVES.collapse, NERVES.bleedingFaint],
  emergency: [
    URINARY.soakedPads,
    EARLY_PREGNANCY.pain,
    EARLY_PREGNANCY.bleeding,
    GUT.severePain,
    GUT.rigid,
    GENERAL.toxicShock,
    GENERAL.afterSurgery,
    EARLY_PREGNANCY.afterLoss,
    HARM.sexualAssault,
  ],
  today: [
    sign(
      'pelvic-discharge',
      'Pertes malodorantes, ou avec mal au bas-ventre ou fièvre',
      'nhs/pelvic-inflammatory-disease-pid'
    ),
    sign('unusual-bleeding', 'Saignement hors des règles ou après la ménopause', 'unverified'),
    sign('morning-after', 'Besoin d’une contraception d’urgence', 'unverified'),
    sign(
      'breast-lump',
      'Sein rouge et douloureux, ou boule dans un sein ou à la vulve',
      'unverified'
    ),
    sign('retained-tampon', 'Tampon ou objet impossible à retirer', 'unverified'),
    URINARY.sores,
    URINARY.burning,
  ],
  consultAfterDays: 7,
  consultFromFeverC: 38,
  situations: { pregnant: 3, 'weak-immunity': 3, 'blood-thinner': 3 },
  advice: {
    prepare: 'Notez la date des dernières règles et le nombre de protections utilisées.',
    onTheWay: 'Remplacez tampon ou coupe par une serviette.',
    avoidUrgent: [NO_FOOD, NO_NSAID],
    callIf: 'Un malaise ou une grande pâleur survient, ou le sang coule à flots.',
    care: [
      'Une bouillotte soulage les règles. Pour une irritation : toilette à l’eau et coton. En cas de retard, un test de grossesse s’impose.',
      RELIEF,
    ],
    avoid: 'Ni douche vaginale, ni savon parfumé, ni aspirine.',
    emergencyIf: 'Une protection est trempée chaque heure, ou la douleur devient violente.',
    consultIf:
      'La gêne est toute nouvelle, revient souvent ou dure une semaine, ou le test est positif.',
  },
};
