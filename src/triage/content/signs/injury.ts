import { ADULT, FROM_1, FROM_12, sign } from '../define';

export const INJURY = {
  highEnergy: sign(
    'high-energy',
    'Choc à grande vitesse, plongeon, ou chute de plus de 1 m ou 5 marches',
    'head',
    { aid: 'spine' }
  ),
  spine: sign(
    'neck-after-accident',
    'Après un choc : forte douleur de la nuque, ou membres faibles ou engourdis',
    'bone',
    { aid: 'spine' }
  ),
  skull: sign(
    'skull-dent-or-bruise',
    'Crâne enfoncé, ou bleu derrière une oreille ou autour des deux yeux',
    'head',
    { aid: 'spine' }
  ),
  stab: sign(
    'stab',
    'Blessure par balle, ou plaie profonde du cou, du torse, du ventre ou de l’aine',
    'unverified',
    {
      aid: 'bleeding',
    }
  ),
  severed: sign(
    'severed-or-open',
    'Os qui sort de la peau, ou partie du corps sectionnée ou broyée',
    'wound',
    { aid: 'bleeding' }
  ),
  hip: sign(
    'hip-after-fall',
    'Douleur à la hanche après une chute, impossible de se relever',
    'nhs/broken-hip',
    { ages: ADULT }
  ),
  coldLimb: sign(
    'cold-white-limb',
    'Un bras ou une jambe soudain froid, blanc et douloureux',
    'unverified'
  ),
  deformed: sign('deformed', 'Membre déformé, déboîté ou qui semble cassé', 'bone'),
  numb: sign(
    'numb-beyond',
    'Fourmillements, perte de sensation ou paralysie au-delà de la blessure',
    'bone'
  ),
  deepWound: sign('deep-wound', 'Plaie profonde, ou dont les bords restent écartés', 'wound', {
    aid: 'bleeding',
  }),
  knockedOut: sign('knocked-out', 'Perte de connaissance ou trou de mémoire après le choc', 'head'),
  afterHeadBlow: sign(
    'after-head-blow',
    'Choc récent à la tête, suivi de vomissements, somnolence ou douleur tenace',
    'head'
  ),
  blowOnThinner: sign(
    'head-blow-on-thinner',
    'Choc récent à la tête, même léger, sous anticoagulant',
    'head',
    { ages: ADULT }
  ),
  hotJoint: sign(
    'joint-and-fever',
    'Fièvre avec une articulation enflée, ou un membre qui ne bouge plus',
    'nhs/septic-arthritis'
  ),
  hardToUse: sign(
    'hard-to-use',
    'Grande peine à s’appuyer sur le membre ou à le bouger',
    'nhs/sprains-and-strains'
  ),
  calf: sign(
    'swollen-calf',
    'Un seul mollet ou une seule jambe enflés et douloureux',
    'nhs/deep-vein-thrombosis',
    { ages: FROM_1 }
  ),
  tetanus: sign(
    'tetanus-unsure',
    'Plaie, avec un vaccin contre le tétanos trop ancien ou incertain',
    'unverified'
  ),
  seizureAfterBlow: sign('seizure-after-blow', 'Convulsions après un choc à la tête', 'head', {
    aid: 'seizure',
  }),
  brainSurgery: sign(
    'brain-surgery',
    'Opération du cerveau par le passé, ou valve dans la tête',
    'head'
  ),
  jaw: sign(
    'jaw-injury',
    'Mâchoire ou visage déformé, ou bouche qui ne ferme plus après un choc',
    'dental'
  ),
  fellFromFaint: sign(
    'fell-from-faint',
    'Chute due à un malaise, ou suivie de plus d’une heure au sol',
    'unverified',
    { ages: FROM_12 }
  ),
  swelling: sign(
    'large-swelling',
    'Gonflement ou bleu important, ou qui grandit',
    'nhs/sprains-and-strains'
  ),
  behaviourChange: sign(
    'changed-after-blow',
    'Comportement changé ou pleurs inhabituels depuis le choc',
    'head'
  ),
  skullLeak: sign(
    'fluid-after-blow',
    'Choc à la tête, puis liquide clair par le nez, ou sang ou liquide par l’oreille',
    'head',
    { aid: 'spine' }
  ),
};
