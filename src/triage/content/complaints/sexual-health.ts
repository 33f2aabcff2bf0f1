import { type Complaint, FROM_12, sign } from '../define';
import { GUT } from '../signs/digestive';
import { HARM } from '../signs/harm';
import { EARLY_PREGNANCY } from '../signs/maternal';
import { URINARY } from '../signs/urinary';

export const sexualHealth: Complaint = {
  code: 'sexual-health',
  label: 'Rapport à risque, violence sexuelle',
  synonyms:
    'préservatif, pilule du lendemain, contraception, VIH, sida, IST, MST, herpès génital, chlamydia, viol, agression sexuelle, abus, sexe',
  ages: FROM_12,
  call: [EARLY_PREGNANCY.collapse, HARM.attempt],
  emergency: [
    HARM.sexualAssault,
    sign('hiv-exposure', 'Risque de contact avec le VIH ces 3 derniers jours', 'nhs/hiv-and-aids'),
    HARM.needle,
    URINARY.testicle,
    EARLY_PREGNANCY.pain,
    EARLY_PREGNANCY.bleeding,
    GUT.severePain,
    URINARY.retention,
    HARM.suicidal,
  ],
  alwaysConsult: 'Dépistage, traitement et contraception d’urgence agissent mieux sans attendre',
  advice: {
    prepare: 'Notez la date et l’heure du rapport ou du contact.',
    onTheWay:
      'Partez sans attendre : le traitement préventif du VIH agit mieux dans les premières heures.',
    avoidUrgent: 'Pas de lavage interne, ni de médicament prescrit à quelqu’un d’autre.',
    callIf: 'Un malaise ou un saignement abondant survient.',
    care: 'La contraception d’urgence s’obtient en pharmacie, sans ordonnance. Demandez aussi un dépistage.',
    avoid: 'Pas de rapport sans préservatif avant les résultats, ni de reste d’antibiotique.',
    emergencyIf: 'Un contact récent avec le VIH est possible, ou une forte douleur apparaît.',
  },
};
