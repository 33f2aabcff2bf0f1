import { DRINK, GENERAL_ADVICE } from '../care';
import { type Complaint, FROM_1 } from '../define';
import { SURVEY } from '../signs/survey';

export const fatigue: Complaint = {
  code: 'fatigue',
  label: 'Fatigue, faiblesse, confusion',
  synonyms:
    'fatigué, épuisé, épuisement, faible, confus, désorienté, somnolent, pâle, pas bien, appétit, ne mange plus, maigri, anémie',
  ages: FROM_1,
  ...SURVEY,
  consultAfterDays: 7,
  advice: {
    ...GENERAL_ADVICE,
    prepare: 'Notez depuis quand l’état a changé, et tout nouveau médicament.',
    onTheWay: 'Prévoyez un appui pour marcher, afin d’éviter une chute.',
    care: ['Misez sur un sommeil et des repas réguliers, et un peu d’air chaque jour.', DRINK],
    avoid: 'Évitez les efforts intenses, les excitants et les somnifères.',
    consultIf:
      'La fatigue dure plus d’une semaine, ou s’accompagne de fièvre, de soif ou d’une perte de poids.',
  },
};
