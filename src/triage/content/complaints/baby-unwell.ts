import { DRINK } from '../care';
import { BABY, type Complaint, sign } from '../define';
import { CHEST } from '../signs/chest';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';
import { URINARY } from '../signs/urinary';

export const babyUnwell: Complaint = {
  code: 'baby-unwell',
  label: 'Bébé qui pleure, boit mal ou est jaune',
  synonyms:
    'bébé, pleure, pleurs, crie, coliques, nourrisson, nouveau-né, jaunisse, jaune, biberon, tète, ne mange plus, ne boit plus, régurgite, mou, dort trop, malaise, nombril',
  ages: BABY,
  call: [
    sign(
      'yellow-and-sleepy',
      'Peau jaune, avec somnolence, irritabilité ou refus de boire',
      'baby'
    ),
    NERVES.fontanelle,
    sign('baby-spell', 'Malaise avec corps mou, bleu ou très pâle, même terminé', 'unverified'),
  ],
  emergency: [
    GENERAL.inconsolable,
    GENERAL.refusesFeeds,
    GENERAL.listless,
    GENERAL.dry,
    CHEST.laboured,
    GUT.greenVomit,
    GUT.projectile,
    GUT.babyBlood,
    GUT.screamingFits,
    GUT.groinLump,
    sign('yellow-first-day', 'Peau jaune dès le premier jour de vie', 'baby'),
    URINARY.testicle,
    INJURY.afterHeadBlow,
    HARM.inflicted,
  ],
  today: [
    sign('carer-exhausted', 'Parent à bout, qui craint de perdre son calme', 'unverified', {
      line: 'distress',
    }),
    GENERAL.drinksLess,
    sign('chalky-stool', 'Selles blanches ou couleur de craie', 'baby'),
    sign('yellow-lasting', 'Peau de plus en plus jaune, ou jaune après 2 semaines de vie', 'baby'),
    sign('baby-vomiting', 'Vomissements répétés, ou poids qui ne monte pas', 'baby'),
    SKIN.infected,
  ],
  consultAfterDays: 2,
  advice: {
    prepare: 'Notez l’heure du dernier repas et de la dernière couche mouillée.',
    onTheWay: 'Gardez votre bébé sous les yeux. Prenez son lait et des couches.',
    avoidUrgent: 'Ne secouez jamais un bébé. Aucun médicament sans avis.',
    callIf: 'Votre bébé devient mou, bleu ou difficile à réveiller.',
    care: [
      DRINK,
      'Bercez-le au calme. Si vous êtes à bout, couchez-le sur le dos dans son lit et appelez un proche.',
    ],
    avoid: 'Ne secouez jamais un bébé. Ni tisane ni médicament sans avis.',
    emergencyIf: 'Votre bébé refuse de boire, vomit vert ou ne se console plus.',
    consultIf: 'Votre bébé boit moins, mouille moins de couches ou vous inquiète.',
  },
};
