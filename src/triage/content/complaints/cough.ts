import { DRINK, RELIEF, UPRIGHT_POSITION } from '../care';
import {
  BABY,
  CHILD,
  type Complaint,
  FROM_1,
  FROM_12,
  only,
  sign,
  UNDER_6,
  UNDER_12,
} from '../define';
import { CHEST } from '../signs/chest';
import { GENERAL } from '../signs/general';
import { NERVES } from '../signs/nerves';

export const cough: Complaint = {
  code: 'cough',
  label: 'Toux, rhume, grippe',
  synonyms:
    'tousse, enrhumé, nez qui coule, nez bouché, refroidissement, bronchite, pneumonie, covid, crachats, glaires, faux croup, coqueluche',
  call: [
    CHEST.withBreathless,
    CHEST.stridor,
    CHEST.drooling,
    CHEST.asthmaWorsening,
    CHEST.clotLeg,
    NERVES.stiffNeck,
  ],
  emergency: [
    CHEST.breathlessAtRest,
    CHEST.laboured,
    CHEST.relieverFails,
    CHEST.abrupt,
    CHEST.coughBlood,
    CHEST.afterChoking,
    CHEST.clotRisk,
    CHEST.chronicFlare,
    GENERAL.refusesFeeds,
    GENERAL.listless,
    { ...GENERAL.dry, ages: UNDER_12 },
    GENERAL.tropics,
    GENERAL.feverRash,
    CHEST.youngWheeze,
  ],
  today: [
    CHEST.shortOfBreath,
    CHEST.pleuriticPain,
    CHEST.barking,
    sign(
      'coughing-fits',
      'Quintes de toux qui font vomir ou perdre le souffle',
      'nhs/whooping-cough'
    ),
    { ...GENERAL.longFever, ages: CHILD },
    sign(
      'cold-relapse',
      'Rechute après un mieux, ou douleur tenace d’une oreille ou des sinus',
      'nhs/common-cold',
      { ages: FROM_12 }
    ),
    GENERAL.bedridden,
    GENERAL.drinksLess,
    { ...GENERAL.earache, ages: CHILD },
  ],
  consultAfterDays: 21,
  situations: { pregnant: 3, 'weak-immunity': 3, 'chronic-illness': 3, 'over-65': 4 },
  advice: {
    prepare: 'Notez depuis quand la toux dure et les températures mesurées.',
    onTheWay: [UPRIGHT_POSITION, only(FROM_12, 'Prévoyez un masque pour la salle d’attente.')],
    avoidUrgent: 'Ni sirop contre la toux, ni calmant, ni fumée.',
    callIf: 'Respirer devient très difficile ou les lèvres bleuissent.',
    care: [
      'Rincez le nez au sérum physiologique et aérez la chambre.',
      DRINK,
      only(FROM_1, 'Un peu de miel calme la toux.'),
      RELIEF,
    ],
    avoid: [
      'Ni fumée, ni antibiotique sans ordonnance.',
      only(UNDER_12, 'Pas de sirop contre la toux, de décongestionnant ni d’huile essentielle.'),
      only(BABY, 'Jamais de miel avant un an.'),
    ],
    emergencyIf: 'La respiration devient rapide ou difficile, ou la toux ramène du sang.',
    consultIf: [
      'Le souffle raccourcit, une fièvre s’installe ou la toux dépasse 3 semaines.',
      only(UNDER_6, 'Votre enfant boit moins ou semble avoir mal à une oreille.'),
    ],
  },
};
