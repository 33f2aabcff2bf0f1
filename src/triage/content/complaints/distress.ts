import { ADULT, CHILD, type Complaint, FROM_6, only, sign } from '../define';
import { CHEST } from '../signs/chest';
import { HARM } from '../signs/harm';

export const distress: Complaint = {
  code: 'distress',
  label: 'Détresse, angoisse, idées noires',
  synonyms:
    'suicide, suicidaire, envie de mourir, en finir, me tuer, dépression, déprimé, triste, anxiété, panique, crise d’angoisse, stress, burn-out, insomnie, scarification, hallucinations, psychiatrie, moral, harcèlement',
  ages: FROM_6,
  line: 'distress',
  call: [
    HARM.attempt,
    HARM.overdose,
    sign('danger-to-others', 'Danger immédiat pour soi ou pour quelqu’un d’autre', 'psy', {
      aid: 'crisis',
    }),
  ],
  emergency: [
    HARM.suicidal,
    HARM.selfHarm,
    HARM.psychosis,
    sign(
      'self-neglect',
      'Plus de repas, de boisson ou de sommeil depuis plusieurs jours',
      'unverified'
    ),
    HARM.withdrawal,
    HARM.sexualAssault,
    HARM.inflicted,
    CHEST.racing,
    CHEST.breathlessAtRest,
  ],
  alwaysConsult: 'Une souffrance psychique mérite d’en parler à quelqu’un aujourd’hui',
  advice: {
    prepare: 'Dites simplement ce qui se passe : de l’aide existe, jour et nuit.',
    onTheWay: [
      only(ADULT, 'Prévenez une personne de confiance. Le 143 vous écoute en attendant.'),
      only(CHILD, 'Restez avec votre enfant. Le 147 l’écoute à toute heure.'),
    ],
    avoidUrgent: [
      only(ADULT, 'Pas d’isolement, d’alcool, de drogue ni de calmant non prescrit.'),
      only(CHILD, 'Ne laissez pas votre enfant seul et ne lui donnez aucun calmant non prescrit.'),
    ],
    callIf: 'Un passage à l’acte semble proche, ou quelqu’un est en danger.',
    care: [
      only(ADULT, 'Parlez à une personne de confiance ou au 143, jour et nuit.'),
      only(CHILD, 'Écoutez votre enfant sans juger. Il peut appeler le 147, jour et nuit.'),
      'Expirer lentement aide à calmer l’angoisse.',
    ],
    avoid: [
      only(ADULT, 'Évitez l’isolement, l’alcool et les drogues.'),
      only(CHILD, 'Ne minimisez pas ce que dit votre enfant et ne le laissez pas s’isoler.'),
      'N’arrêtez pas un traitement d’un coup.',
    ],
    emergencyIf: 'Des idées de suicide apparaissent, ou la situation devient intenable.',
  },
};
