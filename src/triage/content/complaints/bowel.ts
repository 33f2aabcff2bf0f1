import { DRINK, NO_FOOD, NO_NSAID } from '../care';
import { BABY, CHILD_FROM_1, type Complaint, FROM_1, only, sign } from '../define';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { NERVES } from '../signs/nerves';
import { URINARY } from '../signs/urinary';

export const bowel: Complaint = {
  code: 'bowel',
  label: 'Constipation, sang dans les selles',
  synonyms:
    'constipé, selles dures, selles noires, caca, hémorroïdes, anus, rectum, fissure, transit, vers',
  call: [GUT.vomitBlood, NERVES.collapse, NERVES.bleedingFaint],
  emergency: [
    GUT.blackStool,
    { ...GUT.childBlood, ages: CHILD_FROM_1 },
    GUT.babyBlood,
    GUT.blocked,
    GUT.rigid,
    GUT.severePain,
    GUT.greenVomit,
    GUT.screamingFits,
    GUT.groinLump,
    URINARY.retention,
    NERVES.saddle,
    GUT.afterSurgery,
  ],
  today: [
    GUT.adultBlood,
    sign('anal-lump', 'Boule très douloureuse ou pus près de l’anus', 'unverified'),
    sign('repeated-anal-blood', 'Traces de sang qui reviennent à chaque selle', 'unverified'),
    GUT.constipation,
    GENERAL.weightLoss,
    GENERAL.drinksLess,
  ],
  consultAfterDays: 21,
  consultFromFeverC: 38,
  situations: { 'blood-thinner': 3, 'over-75': 3 },
  advice: {
    prepare: 'Notez la date et l’aspect des dernières selles.',
    onTheWay: 'Une photo des selles peut aider l’équipe.',
    avoidUrgent: ['Ni laxatif ni lavement.', NO_NSAID, NO_FOOD],
    callIf: 'Le sang coule sans arrêt, ou un malaise survient.',
    care: [
      DRINK,
      only(BABY, 'Massez doucement son ventre et faites pédaler ses jambes.'),
      only(FROM_1, 'Misez sur les fruits, les légumes, les céréales complètes et le mouvement.'),
    ],
    avoid: [
      'Ni laxatif ni lavement sans conseil.',
      only(BABY, 'Ne changez pas le dosage du lait.'),
    ],
    emergencyIf: 'Le ventre gonfle et fait très mal, ou les selles sont noires ou pleines de sang.',
    consultIf: 'Rien ne change en une semaine, le problème revient souvent ou du sang apparaît.',
  },
};
