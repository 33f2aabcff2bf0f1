import { RELIEF } from '../care';
import { BABY, type Complaint, FROM_1, only, sign } from '../define';
import { GENERAL } from '../signs/general';
import { HARM } from '../signs/harm';
import { INJURY } from '../signs/injury';
import { NERVES } from '../signs/nerves';

export const ear: Complaint = {
  code: 'ear',
  label: 'Mal à l’oreille',
  synonyms:
    'otite, oreille bouchée, oreille qui coule, tympan, entend mal, audition, sourd, acouphène, bourdonnement, cérumen',
  call: [NERVES.stiffNeck, NERVES.fontanelle, INJURY.skullLeak],
  emergency: [
    HARM.battery,
    sign('behind-ear', 'Gonflement rouge derrière l’oreille, qui la décolle', 'nhs/mastoiditis'),
    NERVES.vertigoDeaf,
    GENERAL.listless,
    GENERAL.inconsolable,
  ],
  today: [
    sign('ear-fever', 'Oreille douloureuse avec fièvre, vomissements ou nuits agitées', 'ear'),
    sign('ear-discharge', 'Oreille qui coule, ou conduit enflé et très sensible', 'ear'),
    sign('ear-object', 'Objet coincé dans l’oreille', 'ear'),
    sign('hearing-drop', 'Baisse soudaine de l’audition', 'unverified', { ages: FROM_1 }),
    sign('under-2-years', 'Enfant de moins de 2 ans', 'unverified', { ages: ['1-5'] }),
  ],
  consultAfterDays: 2,
  alwaysConsult: only(BABY, 'Avant un an, une oreille douloureuse doit être examinée'),
  situations: { 'weak-immunity': 3, 'chronic-illness': 3 },
  advice: {
    prepare: 'Notez depuis quand l’oreille fait mal ou coule.',
    onTheWay: 'Si l’oreille coule, posez une compresse dessus, sans l’enfoncer.',
    avoidUrgent: 'Ne mettez pas de gouttes et n’essayez pas de retirer un objet.',
    callIf: 'Une somnolence, une nuque raide ou des convulsions apparaissent.',
    care: ['Gardez l’oreille au sec et rincez le nez s’il est bouché.', RELIEF],
    avoid: 'Ni coton-tige, ni gouttes sans avis, ni baignade.',
    emergencyIf: 'La peau enfle derrière l’oreille, ou l’état se dégrade.',
    consultIf: 'La douleur dure 3 jours, l’oreille coule ou une fièvre apparaît.',
  },
};
