import { type Complaint, FROM_1, FROM_6, FROM_12, only, sign } from '../define';
import { HARM } from '../signs/harm';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';

export const eye: Complaint = {
  code: 'eye',
  label: 'Œil, vue',
  synonyms:
    'yeux, œil rouge, yeux collés, conjonctivite, orgelet, paupière, vision, voit flou, lentille, produit dans l’œil, poussière dans l’œil',
  specialty: 'ophthalmology',
  call: [HARM.eyeSplash, NERVES.sightLoss],
  emergency: [
    sign(
      'eye-pierced',
      'L’œil lui-même est percé ou frappé fort, ou un éclat y a été projeté ou planté',
      'nhs/eye-injuries',
      {
        aid: 'embedded',
      }
    ),
    SKIN.redEye,
    sign(
      'eye-light-or-pupil',
      'Œil rouge qui ne supporte pas la lumière, ou pupilles inégales',
      'eye'
    ),
    sign(
      'flashes-or-curtain',
      'Éclairs, pluie de points noirs ou voile, tout nouveaux',
      'nhs/detached-retina',
      { ages: FROM_6 }
    ),
    SKIN.eyelids,
    NERVES.arteritis,
    sign(
      'eye-after-surgery',
      'Douleur ou vue qui baisse après une opération ou une injection dans l’œil',
      'unverified',
      { ages: FROM_6 }
    ),
  ],
  today: [
    sign(
      'eye-ache',
      'Vraie douleur dans l’œil lui-même, ou poussière que le rinçage n’enlève pas',
      'eye',
      {
        ages: FROM_1,
      }
    ),
    sign('lens-wearer', 'Œil rouge avec port de lentilles', 'eye', { ages: FROM_6 }),
    sign(
      'eye-pus',
      'Pus épais qui revient sans cesse, ou rougeur de tout le tour de l’œil',
      'unverified'
    ),
    sign('sight-declining', 'Vue qui baisse ou se déforme depuis quelques jours', 'unverified', {
      ages: FROM_6,
    }),
    SKIN.shingles,
  ],
  consultAfterDays: 7,
  consultFromFeverC: 39,
  advice: {
    prepare: 'Notez l’heure du début et, s’il y en a un, le produit ou l’objet en cause.',
    onTheWay: 'Protégez l’œil de la lumière et des chocs, sans appuyer.',
    avoidUrgent: 'Ne frottez pas l’œil et n’y mettez ni pommade ni médicament.',
    callIf: 'La vue disparaît d’un coup, ou une somnolence ou une faiblesse apparaît.',
    care: 'Nettoyez au sérum physiologique, avec une compresse par œil. Sur un bouton de la paupière, posez une compresse tiède. Lavez-vous les mains.',
    avoid: [
      'Ne frottez pas, ne percez rien et ne partagez pas les linges.',
      only(FROM_12, 'Ni lentilles ni maquillage.'),
    ],
    emergencyIf: 'La vue baisse, la lumière fait mal ou la paupière enfle avec de la fièvre.',
    consultIf: 'L’œil devient douloureux, la vue change ou rien ne s’améliore en une semaine.',
  },
};
