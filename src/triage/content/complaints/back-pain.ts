import { RELIEF } from '../care';
import { type Complaint, FROM_1, FROM_6, FROM_12, only, sign, UNDER_6 } from '../define';
import { CHEST } from '../signs/chest';
import { GUT } from '../signs/digestive';
import { GENERAL } from '../signs/general';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';
import { URINARY } from '../signs/urinary';

export const backPain: Complaint = {
  code: 'back-pain',
  label: 'Mal au dos ou à la nuque',
  synonyms:
    'dos, nuque, lumbago, lombaires, sciatique, tour de reins, torticolis, cervicales, cou, colonne, hernie discale, dos bloqué',
  ages: FROM_1,
  call: [
    INJURY.highEnergy,
    INJURY.spine,
    CHEST.tearing,
    CHEST.spreading,
    CHEST.withBreathless,
    GUT.aneurysm,
    NERVES.stiffNeck,
  ],
  emergency: [
    NERVES.saddle,
    NERVES.sphincters,
    NERVES.growingWeakness,
    sign('both-legs-pain', 'Douleur nouvelle qui descend dans les deux jambes', 'back', {
      ages: FROM_6,
    }),
    URINARY.colic,
    URINARY.flankFever,
    sign(
      'spine-infection-risk',
      'Fièvre après une opération, une infiltration ou une injection de drogue',
      'unverified',
      { ages: FROM_12 }
    ),
    GUT.severePain,
    sign(
      'back-after-fall',
      'Forte douleur sur la colonne depuis une chute ou un coup',
      'unverified'
    ),
  ],
  today: [
    NERVES.weakFoot,
    sign('back-fever', 'Mal de dos avec de la fièvre', 'back'),
    sign('back-at-night', 'Douleur pire la nuit, que le repos ne calme pas', 'back'),
    sign('back-lump', 'Bosse ou déformation nouvelle du dos', 'back'),
    sign(
      'fragile-bones',
      'Cancer actuel ou passé, ostéoporose, ou cortisone au long cours',
      'unverified'
    ),
    GENERAL.weightLoss,
    URINARY.flankToGroin,
    URINARY.burning,
    SKIN.shingles,
    sign('back-six-weeks', 'Aucune amélioration après 6 semaines', 'unverified'),
  ],
  alwaysConsult: only(UNDER_6, 'Chez le jeune enfant, un mal de dos ou de nuque doit être examiné'),
  situations: { pregnant: 3, 'weak-immunity': 3, 'blood-thinner': 3, 'over-75': 3 },
  advice: {
    prepare: 'Notez le début de la douleur et l’heure de la dernière urine.',
    onTheWay: 'Calez le dos dans la position la moins douloureuse.',
    avoidUrgent: 'Ni manipulation, ni massage, ni port de charge.',
    callIf: 'Les jambes ne portent plus, ou un malaise survient.',
    care: [
      'Le mouvement doux et la marche aident à guérir. La chaleur détend les muscles.',
      RELIEF,
    ],
    avoid: 'Évitez le repos au lit prolongé et les charges lourdes.',
    emergencyIf:
      'Les jambes faiblissent, l’entrejambe s’engourdit, ou l’urine ou les selles échappent au contrôle.',
    consultIf: 'La douleur ne diminue pas en 2 semaines, ou une fièvre ou une faiblesse apparaît.',
  },
};
