import { DRINK, NO_NSAID } from '../care';
import { ADULT, BABY, CHILD, type Complaint, FROM_1, FROM_6, only, sign, UNDER_6 } from '../define';
import { CHEST } from '../signs/chest';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { EARLY_PREGNANCY } from '../signs/maternal';
import { NERVES } from '../signs/nerves';
import { URINARY } from '../signs/urinary';

export const vomiting: Complaint = {
  code: 'vomiting',
  label: 'Vomissements, diarrhée',
  synonyms:
    'gastro, gastro-entérite, gastroentérite, vomit, vomi, vomir, nausée, mal au cœur, selles liquides, grippe intestinale, intoxication alimentaire, indigestion, tourista, déshydratation',
  call: [
    GUT.vomitBlood,
    NERVES.stiffNeck,
    NERVES.meningism,
    NERVES.fontanelle,
    NERVES.thunderclap,
    CHEST.withSweat,
    NERVES.collapse,
    NERVES.bleedingFaint,
  ],
  emergency: [
    GENERAL.dry,
    GENERAL.listless,
    GENERAL.refusesFeeds,
    CHEST.laboured,
    GUT.greenVomit,
    GUT.projectile,
    GUT.blackStool,
    GUT.childBlood,
    GUT.screamingFits,
    sign(
      'pale-after-diarrhoea',
      'Grande pâleur, bleus ou urines rares après une diarrhée',
      'unverified',
      { ages: CHILD }
    ),
    GUT.rigid,
    GUT.severePain,
    GUT.lowerRight,
    { ...GUT.blocked, ages: FROM_6 },
    GUT.afterSurgery,
    EARLY_PREGNANCY.pain,
    GENERAL.dialysisOrAdrenal,
    GENERAL.diabeticVomiting,
    GENERAL.ketotic,
    INJURY.afterHeadBlow,
    HARM.toxic,
    { ...HARM.battery, ages: UNDER_6 },
    GENERAL.tropics,
    { ...URINARY.flankFever, ages: ADULT },
  ],
  today: [
    GUT.keepsNothing,
    GUT.adultBlood,
    GENERAL.drinksLess,
    sign('vomiting-two-days', 'Vomissements depuis plus de 2 jours', 'nhs/norovirus'),
    GENERAL.earlyDehydration,
    sign(
      'diarrhoea-after',
      'Diarrhée après des antibiotiques, l’hôpital ou un voyage lointain',
      'unverified'
    ),
    sign('many-stools', 'Plus de 5 selles liquides ou 2 vomissements en 24 heures', 'unverified', {
      ages: BABY,
    }),
    sign(
      'frequent-stools',
      'Au moins 6 selles liquides en 24 heures, ou vomissements incessants',
      'unverified',
      { ages: FROM_1 }
    ),
    { ...GUT.constipation, ages: FROM_6 },
    { ...GUT.jaundice, ages: FROM_6 },
  ],
  consultAfterDays: 7,
  consultFromFeverC: 39,
  situations: { pregnant: 3, 'weak-immunity': 3, 'chronic-illness': 3, 'over-75': 3 },
  advice: {
    prepare: 'Notez le nombre de vomissements et de selles, et l’heure de la dernière urine.',
    onTheWay: 'Prévoyez un sac et des habits de rechange.',
    avoidUrgent: ['Pas de médicament contre la diarrhée ou les vomissements.', NO_NSAID],
    callIf: 'Du sang est vomi, ou un malaise ou une somnolence survient.',
    care: [
      DRINK,
      'Une solution de réhydratation, en pharmacie, compense les pertes. Lavez-vous souvent les mains.',
    ],
    avoid: [
      only(BABY, 'Ne diluez pas le lait.'),
      only(FROM_1, 'Ni sodas ni repas gras.'),
      only(CHILD, 'Pas de médicament contre la diarrhée.'),
      NO_NSAID,
    ],
    emergencyIf:
      'Il n’y a plus d’urine pendant 12 heures, le ventre fait très mal ou l’abattement grandit.',
    consultIf:
      'Les boissons ne restent pas, les urines se font rares, du sang apparaît, ou les vomissements dépassent 2 jours ou la diarrhée 7 jours.',
  },
};
