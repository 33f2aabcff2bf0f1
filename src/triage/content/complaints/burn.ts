import { DRINK, RELIEF } from '../care';
import { CHILD, type Complaint, only, sign } from '../define';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { SKIN } from '../signs/skin';

export const burn: Complaint = {
  code: 'burn',
  label: 'Brûlure, choc électrique',
  synonyms:
    'brûlé, ébouillanté, eau bouillante, coup de soleil, cloque, feu, incendie, électrocuté, décharge, acide',
  call: [
    sign('electric-shock', 'Décharge du courant électrique ou de la foudre', 'burn', {
      aid: 'electric',
    }),
    HARM.eyeSplash,
    HARM.corrosive,
    HARM.smoke,
    sign(
      'extensive-burn',
      'Cloques ou peau à vif sur une grande surface, comme un bras entier',
      'burn',
      { aid: 'burn' }
    ),
    sign('circular-burn', 'Cloques ou peau à vif tout autour d’un membre ou du cou', 'burn', {
      aid: 'burn',
    }),
  ],
  emergency: [
    sign(
      'large-blisters',
      'Cloques plus étendues que la moitié de la paume de la personne',
      'burn'
    ),
    sign('deep-burn', 'Peau brûlée blanche, noire ou insensible', 'burn'),
    sign('burn-site', 'Cloques au visage, au cou, à une main, une articulation ou au sexe', 'burn'),
    SKIN.spreadingFever,
    { ...HARM.inflicted, ages: CHILD },
  ],
  today: [
    sign('blistered-sunburn', 'Coup de soleil avec des cloques ou de la fièvre', 'nhs/sunburn'),
    SKIN.infected,
    INJURY.tetanus,
  ],
  aid: 'burn',
  consultAfterDays: 7,
  consultFromFeverC: 38,
  alwaysConsult: only(CHILD, 'Chez l’enfant, toute brûlure demande un avis médical'),
  situations: { 'under-3-months': 2, 'weak-immunity': 3, 'chronic-illness': 3, 'over-75': 3 },
  advice: {
    prepare: 'Notez l’heure et la cause de la brûlure.',
    onTheWay:
      'Une fois la brûlure refroidie, posez dessus un film alimentaire, sans serrer et jamais sur le visage.',
    avoidUrgent: 'Ni glace, ni crème, ni corps gras. N’arrachez pas ce qui colle.',
    callIf: 'La voix change, respirer devient difficile ou un malaise survient.',
    care: ['Protégez la peau avec un pansement qui ne colle pas.', DRINK, RELIEF],
    avoid: 'Ne percez pas les cloques. Ni glace, ni beurre, ni dentifrice, ni soleil.',
    emergencyIf: 'Les cloques s’étendent, ou une rougeur gagne avec de la fièvre.',
    consultIf: 'Des cloques ou du pus apparaissent, ou la peau ne guérit pas en une semaine.',
  },
};
