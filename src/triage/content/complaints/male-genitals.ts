import { NO_FOOD, RELIEF } from '../care';
import { type Complaint, sign } from '../define';
import { GUT } from '../signs/digestive';
import { HARM } from '../signs/harm';
import { SKIN } from '../signs/skin';
import { URINARY } from '../signs/urinary';

export const maleGenitals: Complaint = {
  code: 'male-genitals',
  label: 'Testicules, pénis',
  synonyms: 'bourses, couilles, zizi, verge, prépuce, gland, érection, torsion, scrotum',
  call: [GUT.aneurysm],
  emergency: [
    URINARY.testicle,
    GUT.groinLump,
    URINARY.retention,
    sign('long-erection', 'Érection douloureuse depuis plus de 2 heures', 'unverified'),
    sign('foreskin-stuck', 'Prépuce coincé en arrière, ou gland serré et enflé', 'unverified'),
    sign('genital-injury', 'Gonflement ou saignement après un coup', 'unverified'),
    SKIN.spreadingFever,
    URINARY.colic,
    HARM.sexualAssault,
  ],
  alwaysConsult: 'Une gêne aux testicules ou au pénis demande un examen',
  advice: {
    prepare: 'Notez l’heure exacte du début de la douleur.',
    onTheWay: 'Partez sans attendre : un testicule tordu doit être opéré en quelques heures.',
    avoidUrgent: ['Ne forcez aucune manipulation.', NO_FOOD],
    callIf: 'Un malaise survient ou la douleur empêche tout déplacement.',
    care: ['Lavez à l’eau tiède, sans savon parfumé.', RELIEF],
    avoid: 'Ne décalottez pas de force et n’appliquez pas de crème sans avis.',
    emergencyIf: 'Un testicule fait soudain très mal ou enfle, ou l’urine ne sort plus.',
  },
};
