import { CHILD, type Complaint, FROM_1, only, sign } from '../define';
import { CHEST } from '../signs/chest';
import { HARM } from '../signs/harm';
import { NERVES } from '../signs/nerves';

export const poison: Complaint = {
  code: 'poison',
  label: 'Intoxication, alcool, drogue',
  synonyms:
    'poison, empoisonnement, produit avalé, médicaments avalés, trop de médicaments, comprimés, surdose, overdose, javel, lessive, produit ménager, champignon, plante, baies, gaz, monoxyde, ivre, trop bu, sevrage',
  line: 'poison',
  aid: 'poison',
  call: [
    HARM.overdose,
    NERVES.drowsy,
    sign(
      'alcohol-poisoning',
      'Alcool ou drogue : ne tient plus debout, vomit ou respire lentement',
      'nhs/alcohol-poisoning',
      { ages: FROM_1, aid: 'lie-down' }
    ),
    HARM.eyeSplash,
    HARM.corrosive,
    CHEST.drooling,
    NERVES.collapse,
    HARM.smoke,
  ],
  emergency: [
    HARM.battery,
    sign(
      'too-much-medicine',
      'Médicament pris en trop grande quantité, ou en quantité inconnue',
      'unverified'
    ),
    sign(
      'dangerous-product',
      'Déboucheur, pétrole, pesticide, antigel ou champignon sauvage avalé',
      'unverified'
    ),
    sign(
      'poison-symptoms',
      'Vomissements, toux, douleur, palpitations ou agitation depuis la prise',
      'unverified'
    ),
    HARM.fumes,
    HARM.withdrawal,
    HARM.suicidal,
    HARM.psychosis,
    NERVES.fainted,
  ],
  alwaysConsult: 'Intoxication possible : le 145 doit l’évaluer tout de suite, même sans symptôme',
  situations: { 'under-3-months': 2 },
  advice: {
    prepare: 'Notez le nom du produit, la quantité et l’heure.',
    onTheWay: 'Appelez le 145 en partant et prenez l’emballage avec vous.',
    avoidUrgent: 'Ne faites pas vomir. Ni lait ni remède maison.',
    callIf: 'Une somnolence, des convulsions ou une peine à respirer apparaissent.',
    contact: 'Appelez Tox Info au 145 maintenant, et suivez ses consignes.',
    care: [
      'Ayez sous la main l’emballage, la quantité et l’heure.',
      only(CHILD, 'Le 145 demandera aussi le poids de votre enfant.'),
    ],
    avoid: 'N’attendez pas les symptômes. Ne faites pas vomir et ne donnez pas de lait.',
    emergencyIf: 'Le 145 vous le demande, ou un symptôme apparaît.',
  },
};
