import { DRINK, NO_FOOD, NO_NSAID, RELIEF } from '../care';
import { type Complaint, FROM_1, FROM_6, only, sign } from '../define';
import { CHEST } from '../signs/chest';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { ECTOPIC } from '../signs/maternal';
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
    CHEST.withSweat,
    CHEST.withBreathless,
    ECTOPIC.collapse,
    GUT.aneurysm,
  ],
  emergency: [
    GUT.rigid,
    GUT.movedRight,
    GUT.severePain,
    GUT.blackStool,
    GUT.childBlood,
    GUT.screamingFits,
    URINARY.testicle,
    ECTOPIC.pain,
    sign(
      'one-side-and-fever',
      'Douleur fixe d’un côté du ventre, avec fièvre ou jaunisse',
      'unverified',
      { ages: FROM_6 }
    ),
    GUT.blocked,
    GUT.greenVomit,
    GUT.groinLump,
    URINARY.retention,
    URINARY.colic,
    GENERAL.diabeticVomiting,
    sign('belly-after-blow', 'La douleur a commencé après un coup ou un accident', 'belly'),
  ],
  today: [
    sign(
      'belly-growing',
      'Douleur qui augmente, réveille la nuit ou revient après chaque repas',
      'belly'
    ),
    URINARY.burning,
    GUT.jaundice,
    GUT.adultBlood,
    GUT.keepsNothing,
    GENERAL.drinksLess,
  ],
  consultAfterDays: 7,
  situations: { pregnant: 3, 'weak-immunity': 3, 'blood-thinner': 3, 'over-75': 3 },
  advice: {
    prepare: 'Notez l’heure du dernier repas et du début de la douleur.',
    onTheWay: 'Les jambes repliées soulagent souvent le ventre.',
    avoidUrgent: [NO_FOOD, NO_NSAID],
    callIf: 'Un malaise survient ou du sang est vomi.',
    care: [DRINK, only(FROM_1, 'Prévoyez du repos et des repas légers.'), RELIEF],
    avoid: [NO_NSAID, 'Pas de laxatif tant que le ventre fait mal.'],
    emergencyIf: 'La douleur devient forte ou se fixe en bas à droite, ou le ventre durcit.',
    consultIf: 'La douleur augmente, dure encore 2 jours ou s’accompagne de fièvre.',
  },
};
