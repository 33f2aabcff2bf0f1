import { DRINK, NO_FOOD, RELIEF } from '../care';
import { type Complaint, FROM_1, only, sign, UNDER_6 } from '../define';
import { CHEST } from '../signs/chest';
import { GENERAL } from '../signs/general';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';

export const soreThroat: Complaint = {
  code: 'sore-throat',
  label: 'Mal à la gorge',
  synonyms:
    'angine, mal de cou, amygdales, pharyngite, laryngite, mal en avalant, voix cassée, enroué, ganglions',
  ages: FROM_1,
  call: [CHEST.drooling, CHEST.stridor, NERVES.stiffNeck, SKIN.anaphylaxis],
  emergency: [
    CHEST.quinsy,
    sign('throat-galloping', 'Mal de gorge extrême, qui empire d’heure en heure', 'throat'),
    sign('tonsil-bleeding', 'Saignement après une opération des amygdales', 'unverified'),
    sign('neck-swollen', 'Cou très enflé, ou impossible à tourner', 'unverified'),
    sign('throat-object', 'Aliment, arête ou objet resté coincé dans la gorge', 'swallow'),
    GENERAL.dry,
    CHEST.breathlessAtRest,
    CHEST.laboured,
    GENERAL.listless,
  ],
  today: [
    sign('throat-fever-no-cough', 'Fièvre de plus de 38 °C, sans toux ni rhume', 'unverified'),
    sign(
      'tonsil-pus',
      'Dépôts blancs sur les amygdales, avec fièvre ou ganglions douloureux',
      'nhs/tonsillitis'
    ),
    sign('throat-shivers', 'Forte fièvre avec des frissons ou une éruption', 'throat'),
    sign('throat-stops-drinking', 'La douleur empêche presque de boire', 'unverified'),
    GENERAL.longFever,
  ],
  consultAfterDays: 7,
  situations: { 'weak-immunity': 3, 'chronic-illness': 4, 'over-65': 4 },
  advice: {
    prepare: 'Notez depuis quand avaler est difficile.',
    onTheWay: 'Privilégiez la position assise, un peu penchée en avant.',
    avoidUrgent: ['N’introduisez rien dans la gorge pour regarder.', NO_FOOD],
    callIf: 'La salive ne passe plus ou la respiration devient bruyante.',
    care: [DRINK, 'Choisissez des aliments frais et mous.', RELIEF],
    avoid: [
      'Ni fumée, ni antibiotique sans ordonnance.',
      only(UNDER_6, 'Pas de pastille à sucer, qui peut étouffer.'),
    ],
    emergencyIf: 'Boire ou ouvrir la bouche devient impossible, ou la voix s’étouffe.',
    consultIf: 'La douleur dépasse une semaine ou une forte fièvre apparaît.',
  },
};
