import { NO_NSAID, RELIEF } from '../care';
import { type Complaint, FROM_6, sign, UNDER_6 } from '../define';
import { CHEST } from '../signs/chest';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';

export const nose: Complaint = {
  code: 'nose',
  label: 'Nez qui saigne, sinus',
  synonyms:
    'nez, saignement de nez, sang du nez, épistaxis, sinusite, nez cassé, objet dans le nez, narine',
  call: [INJURY.skullLeak, NERVES.stiffNeck],
  emergency: [
    sign(
      'long-nosebleed',
      'Nez qui saigne beaucoup, ou encore après 15 minutes de pression',
      'nose',
      { aid: 'nosebleed' }
    ),
    sign(
      'nosebleed-faint-or-blow',
      'Saignement de nez avec un étourdissement, ou après un choc à la tête',
      'nose',
      { aid: 'nosebleed' }
    ),
    HARM.battery,
    SKIN.eyelids,
    CHEST.laboured,
  ],
  today: [
    sign('nosebleed-under-2', 'Saignement de nez avant l’âge de 2 ans', 'nose', {
      ages: UNDER_6,
      aid: 'nosebleed',
    }),
    sign(
      'sinus-pain',
      'Douleur du front ou d’une joue avec fièvre, ou qui reprend après un mieux',
      'unverified',
      { ages: FROM_6 }
    ),
    sign(
      'sinus-ten-days',
      'Écoulement épais ou douleur du visage depuis 10 jours ou plus',
      'unverified'
    ),
    sign('nose-object', 'Objet coincé dans le nez', 'unverified'),
    sign('nose-crooked', 'Nez dévié ou très enflé après un coup', 'unverified'),
    SKIN.bruises,
  ],
  situations: { 'blood-thinner': 3, 'weak-immunity': 3 },
  advice: {
    prepare: 'Notez depuis quand le nez saigne ou fait mal.',
    onTheWay: 'Si le nez saigne, gardez-le pincé, tête en avant.',
    avoidUrgent: ['N’enfoncez rien dans le nez.', NO_NSAID],
    callIf: 'Le sang coule à flots, ou un malaise ou une somnolence survient.',
    care: [
      'Si le nez saigne, pincez-le 10 minutes, tête en avant. S’il est seulement bouché, rincez-le au sérum physiologique.',
      RELIEF,
    ],
    avoid: ['Après un saignement : ni tête en arrière, ni mouchage pendant un jour.', NO_NSAID],
    emergencyIf: 'Le saignement dépasse 15 minutes, ou le tour d’un œil enfle.',
    consultIf: 'Les saignements se répètent, ou la gêne dépasse 10 jours.',
  },
};
