import { NO_NSAID, RELIEF } from '../care';
import { BABY, type Complaint, FROM_1, FROM_6, only, sign, UNDER_6 } from '../define';
import { CHEST } from '../signs/chest';
import { GENERAL } from '../signs/general';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';

export const mouth: Complaint = {
  code: 'mouth',
  label: 'Dents, bouche',
  synonyms:
    'rage de dents, dent cassée, dentiste, carie, abcès dentaire, gencive, aphte, mâchoire, langue, lèvre, bouton de fièvre, muguet',
  call: [
    sign(
      'mouth-floor-swelling',
      'Bouche ou cou si enflés qu’avaler ou respirer est difficile',
      'dental'
    ),
    CHEST.spreading,
  ],
  emergency: [
    sign('tooth-out', 'Dent définitive arrachée ou déplacée par un choc', 'dental', {
      ages: FROM_6,
      aid: 'tooth',
    }),
    sign('swelling-to-eye', 'Gonflement qui ferme un œil ou descend dans le cou', 'dental'),
    INJURY.jaw,
    NERVES.spasms,
    sign('mouth-bleeding', 'Saignement de la bouche qui continue malgré la pression', 'dental'),
    SKIN.peeling,
    GENERAL.dry,
    GENERAL.refusesFeeds,
  ],
  today: [
    sign(
      'dental-abscess',
      'Joue ou gencive enflée, avec du pus, une douleur ou de la fièvre',
      'dental'
    ),
    sign(
      'toothache-unrelieved',
      'Mal de dents qui résiste aux antidouleurs ou dure plus de 2 jours',
      'dental',
      {
        ages: FROM_1,
      }
    ),
    sign('tooth-broken', 'Dent cassée, ou dent de lait touchée par un choc', 'unverified'),
    sign(
      'lasting-ulcer',
      'Une même plaie de la bouche depuis plus de 3 semaines',
      'nhs/mouth-ulcers',
      {
        ages: FROM_6,
      }
    ),
    sign('white-patches', 'Plaques blanches dans la bouche, qui ne s’essuient pas', 'unverified'),
    GENERAL.drinksLess,
  ],
  consultFromFeverC: 39,
  situations: { 'weak-immunity': 3 },
  advice: {
    prepare: 'Notez tout choc ou soin dentaire récent.',
    onTheWay: 'Si la bouche saigne, appuyez avec une compresse, tête penchée en avant.',
    avoidUrgent: ['Pas de chaleur sur la joue.', NO_NSAID],
    callIf: 'Le gonflement gêne pour avaler ou respirer.',
    care: [
      only(BABY, 'Un anneau de dentition frais soulage les gencives.'),
      only(
        FROM_1,
        'Pour une dent, adressez-vous à un dentiste. Choisissez des aliments mous et une brosse souple.'
      ),
      RELIEF,
    ],
    avoid: [
      'Rien d’acide, d’épicé ou de très chaud.',
      only(UNDER_6, 'Ni gel anesthésiant ni collier de dentition.'),
      NO_NSAID,
    ],
    emergencyIf: 'Le gonflement gagne l’œil ou le cou, ou la bouche ne s’ouvre plus.',
    consultIf: 'Une dent fait mal plus de 2 jours, la joue enfle ou un aphte dure 3 semaines.',
  },
};
