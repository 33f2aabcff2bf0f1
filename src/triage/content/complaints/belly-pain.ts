import { DRINK, NO_FOOD, NO_NSAID, RELIEF } from '../care';
import { type Complaint, FROM_1, only, sign, UNDER_12 } from '../define';
import { CHEST } from '../signs/chest';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { HARM } from '../signs/harm';
import { EARLY_PREGNANCY } from '../signs/maternal';
import { NERVES } from '../signs/nerves';
import { URINARY } from '../signs/urinary';

export const bellyPain: Complaint = {
  code: 'belly-pain',
  label: 'Mal au ventre',
  synonyms:
    'estomac, abdomen, douleur abdominale, bide, crampes d’estomac, colique, appendicite, ballonnement, brûlure d’estomac, reflux, aigreurs, digestion, foie, vésicule, hernie, aine, bas-ventre',
  call: [
    GUT.vomitBlood,
    NERVES.collapse,
    NERVES.bleedingFaint,
    CHEST.withSweat,
    CHEST.withBreathless,
    EARLY_PREGNANCY.collapse,
    GUT.aneurysm,
  ],
  emergency: [
    GUT.rigid,
    GUT.movedRight,
    GUT.lowerRight,
    GUT.severePain,
    GUT.blackStool,
    GUT.childBlood,
    GUT.adultBlood,
    GUT.screamingFits,
    URINARY.testicle,
    EARLY_PREGNANCY.pain,
    EARLY_PREGNANCY.afterLoss,
    GUT.localisedWithFever,
    GUT.blocked,
    GUT.greenVomit,
    GUT.groinLump,
    URINARY.retention,
    URINARY.colic,
    GENERAL.diabeticVomiting,
    GENERAL.ketotic,
    { ...HARM.battery, ages: UNDER_12 },
    GUT.afterSurgery,
    sign('belly-after-blow', 'La douleur a commencé après un coup ou un accident', 'belly'),
  ],
  today: [
    sign(
      'belly-growing',
      'Douleur de plus en plus forte, qui réveille la nuit ou suit chaque repas',
      'belly'
    ),
    sign(
      'belly-constant',
      'Douleur sans répit depuis plus de 2 heures, ou toujours du même côté',
      'nhs/appendicitis',
      { ages: FROM_1 }
    ),
    URINARY.flankToGroin,
    URINARY.burning,
    GUT.jaundice,
    GUT.constipation,
    GUT.keepsNothing,
    GENERAL.drinksLess,
    { ...GENERAL.weightLoss, ages: FROM_1 },
  ],
  consultAfterDays: 7,
  consultFromPain: 5,
  consultFromFeverC: 38,
  situations: { pregnant: 3, 'weak-immunity': 3, 'blood-thinner': 3, 'over-75': 2 },
  advice: {
    prepare: 'Notez l’heure du dernier repas et du début de la douleur.',
    onTheWay: 'Les jambes repliées soulagent souvent le ventre.',
    avoidUrgent: [NO_FOOD, NO_NSAID],
    callIf: 'Un malaise survient ou du sang est vomi.',
    care: [DRINK, only(FROM_1, 'Prévoyez du repos et des repas légers.'), RELIEF],
    avoid: [NO_NSAID, 'Pas de laxatif tant que le ventre fait mal.'],
    emergencyIf: 'La douleur devient forte ou se fixe en bas à droite, ou le ventre durcit.',
    consultIf:
      'La douleur augmente, devient continue, revient encore après 2 jours ou s’accompagne de fièvre.',
  },
};
