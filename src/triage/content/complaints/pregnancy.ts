import { DRINK, NO_NSAID } from '../care';
import { type Complaint, FROM_12 } from '../define';
import { CHEST } from '../signs/chest';
import { EARLY_PREGNANCY } from '../signs/maternal';
import { NERVES } from '../signs/nerves';
import { URINARY } from '../signs/urinary';

export const pregnancy: Complaint = {
  code: 'pregnancy',
  label: 'Grossesse, suites d’accouchement',
  synonyms:
    'enceinte, enceinte et je saigne, contractions, perte des eaux, accouché, fausse couche, post-partum, bébé bouge moins, allaitement, maternité',
  ages: FROM_12,
  specialty: 'maternity',
  implies: 'pregnant',
  call: [NERVES.collapse, NERVES.thunderclap],
  emergency: [EARLY_PREGNANCY.pain, URINARY.soakedPads, URINARY.flankFever, CHEST.breathlessAtRest],
  alwaysConsult:
    'Pendant la grossesse et après la naissance, tout souci mérite un avis le jour même',
  advice: {
    prepare: 'Préparez le dossier de grossesse et la carte de groupe sanguin.',
    onTheWay: 'Allez à la maternité. En cas de pertes, mettez une serviette et notez leur couleur.',
    avoidUrgent: ['Ni tampon ni bain.', NO_NSAID],
    callIf:
      'Le saignement devient abondant, ou un malaise, des convulsions ou l’envie de pousser surviennent.',
    care: ['La sage-femme ou le cabinet de gynécologie peut aussi vous répondre.', DRINK],
    avoid: ['Pas de nouveau médicament sans conseil, ni d’alcool.', NO_NSAID],
    emergencyIf:
      'Du sang ou du liquide coule, le bébé bouge moins, ou une fièvre ou un fort mal de tête apparaît.',
  },
};
