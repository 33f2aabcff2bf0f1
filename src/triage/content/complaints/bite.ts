import { COLD_PACK } from '../care';
import { type Complaint, sign } from '../define';
import { GENERAL } from '../signs/general';
import { NERVES } from '../signs/nerves';
import { SKIN } from '../signs/skin';

export const bite: Complaint = {
  code: 'bite',
  label: 'Morsure, piqûre',
  synonyms:
    'mordu, piqué, griffé, chien, chat, tique, guêpe, abeille, frelon, moustique, insecte, araignée, serpent, vipère, chauve-souris, méduse',
  call: [
    SKIN.anaphylaxis,
    SKIN.adrenaline,
    sign('snake-bite', 'Morsure de serpent', 'nhs/snake-bites', { aid: 'snake' }),
    sign('sting-in-mouth', 'Piqûre dans la bouche ou la gorge', 'unverified'),
  ],
  emergency: [
    SKIN.hivesVomiting,
    SKIN.knownAllergen,
    sign(
      'reaction-far-from-sting',
      'Plaques ou gonflement loin de la piqûre, dans les 2 heures',
      'unverified'
    ),
    sign(
      'rabies-risk',
      'Contact avec une chauve-souris, ou morsure ou griffure à l’étranger',
      'nhs/rabies',
      { aid: 'bite' }
    ),
    sign('deep-bite', 'Morsure profonde, ou au visage', 'unverified', { aid: 'bite' }),
    sign('many-stings', 'Plus de dix piqûres de guêpes, d’abeilles ou de frelons', 'unverified'),
    SKIN.infectedHand,
    SKIN.spreadingFever,
    SKIN.necrosis,
    GENERAL.feverRash,
    GENERAL.tropics,
    NERVES.spasms,
  ],
  today: [
    sign(
      'bite-broke-skin',
      'Morsure d’animal ou de personne qui a percé la peau',
      'nhs/animal-and-human-bites',
      { aid: 'bite' }
    ),
    SKIN.infected,
    SKIN.tick,
    SKIN.hives,
  ],
  consultFromFeverC: 38,
  situations: { 'weak-immunity': 3 },
  advice: {
    prepare: 'Notez l’heure et l’aspect de l’animal, sans chercher à l’attraper.',
    onTheWay: 'Couvrez la zone, ôtez ce qui serre et prenez le carnet de vaccination.',
    avoidUrgent: 'Ni garrot, ni incision, ni aspiration.',
    callIf: 'Le visage ou la gorge enfle, la respiration siffle ou un malaise survient.',
    care: [
      'Raclez un dard ; tirez une tique à la pince, au ras de la peau. Lavez à l’eau et au savon.',
      COLD_PACK,
    ],
    avoid: 'Évitez le grattage. Ni huile ni alcool sur une tique.',
    emergencyIf: 'La rougeur s’étend vite, avec de la fièvre. Si la gorge enfle, appelez le 144.',
    consultIf:
      'La rougeur grandit après 2 jours, ou un anneau rouge ou une fièvre apparaît dans le mois.',
  },
};
