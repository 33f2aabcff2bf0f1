import { NO_FOOD, UPRIGHT_POSITION } from '../care';
import { type Complaint, FROM_1, sign } from '../define';
import { CHEST } from '../signs/chest';
import { GUT } from '../signs/digestive';
import { HARM } from '../signs/harm';

export const swallowedObject: Complaint = {
  code: 'swallowed-object',
  label: 'Objet avalé ou coincé',
  synonyms:
    'avalé, pile, aimant, pièce, bille, jouet, arête, corps étranger, avalé de travers, fausse route',
  call: [CHEST.stridor, GUT.vomitBlood],
  emergency: [
    HARM.battery,
    sign('sharp-object', 'Objet pointu, grand, inconnu ou qui gonfle dans l’eau', 'unverified'),
    sign('object-symptoms', 'Bave, haut-le-cœur, vomissements ou refus de manger', 'swallow'),
    sign('object-stuck', 'Douleur ou blocage dans la gorge ou la poitrine', 'unverified', {
      ages: FROM_1,
    }),
    CHEST.afterChoking,
    GUT.rigid,
    GUT.blackStool,
    HARM.toxic,
  ],
  alwaysConsult: 'Un objet avalé ou coincé demande un avis, même sans symptôme',
  situations: { 'under-3-months': 2 },
  advice: {
    prepare: 'Notez l’heure et, si possible, trouvez un objet identique.',
    onTheWay: [UPRIGHT_POSITION, 'Laissez tousser.'],
    avoidUrgent: ['Ne faites pas vomir et ne cherchez pas l’objet avec les doigts.', NO_FOOD],
    callIf: 'La respiration devient bruyante ou difficile, ou du sang est vomi.',
    care: 'Notez la taille et la matière de l’objet. Les repas peuvent rester habituels.',
    avoid: 'Ne faites pas vomir, ne donnez pas de laxatif et n’utilisez pas de pince.',
    emergencyIf:
      'Une toux, de la bave, des vomissements, un mal de ventre ou du sang apparaissent.',
  },
};
