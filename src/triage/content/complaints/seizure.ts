import { ADULT, CHILD, type Complaint, only, sign } from '../define';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';
import { VITAL } from '../signs/vital';

export const seizure: Complaint = {
  code: 'seizure',
  label: 'Convulsions',
  synonyms: 'épilepsie, crise d’épilepsie, convulse, secousses, spasmes, yeux révulsés, absence',
  call: [
    VITAL.seizure,
    sign('first-seizure', 'Toute première crise de convulsions', 'nhs/epilepsy', {
      aid: 'seizure',
    }),
    sign(
      'long-seizure',
      'Crise de plus de 5 minutes, ou plus longue que d’habitude',
      'nhs/epilepsy',
      { aid: 'seizure' }
    ),
    sign('seizure-unrecovered', 'Pas de retour à l’état normal après la crise', 'nhs/epilepsy', {
      aid: 'seizure',
    }),
    sign('repeated-seizures', 'Plusieurs crises en 24 heures', 'nhs/febrile-seizures', {
      aid: 'seizure',
    }),
    sign(
      'one-sided-seizure',
      'Secousses d’un seul côté du corps, avec de la fièvre',
      'nhs/febrile-seizures',
      { ages: CHILD, aid: 'seizure' }
    ),
    INJURY.seizureAfterBlow,
    NERVES.stiffNeck,
    NERVES.fontanelle,
  ],
  emergency: [
    sign('seizure-injury', 'Blessure pendant la crise', 'unverified'),
    sign('seizure-fever', 'Crise survenue avec de la fièvre', 'nhs/febrile-seizures'),
    sign(
      'seizure-unusual',
      'Crise différente des précédentes, ou sans épilepsie connue',
      'unverified'
    ),
    HARM.toxic,
  ],
  alwaysConsult: 'Une crise de convulsions doit toujours être signalée au médecin',
  situations: { 'under-3-months': 2, pregnant: 2, 'blood-thinner': 2 },
  advice: {
    prepare: 'Notez l’heure et la durée de la crise.',
    onTheWay: 'Prenez le médicament de secours avec vous, s’il y en a un.',
    avoidUrgent: 'Rien dans la bouche avant le réveil complet.',
    callIf: 'Une nouvelle crise commence ou le réveil n’est pas complet.',
    care: 'Prévoyez du repos sous surveillance et poursuivez le traitement habituel.',
    avoid: [
      'Ni bain, ni natation, ni activité en hauteur.',
      only(ADULT, 'Ne conduisez pas et ne buvez pas d’alcool.'),
    ],
    emergencyIf: 'Une fièvre ou une blessure apparaît. Si une crise recommence, appelez le 144.',
  },
};
