import { ADULT, BABY, FROM_1, FROM_6, sign } from '../define';

export const NERVES = {
  thunderclap: sign('thunderclap', 'Mal de tête atroce, arrivé d’un seul coup', 'headache', {
    ages: FROM_6,
  }),
  stiffNeck: sign(
    'fever-stiff-neck',
    'Fièvre avec nuque raide ou lumière insupportable',
    'headache',
    { ages: FROM_1 }
  ),
  fontanelle: sign(
    'bulging-fontanelle',
    'Fontanelle (dessus du crâne) bombée, même au calme',
    'fever',
    { ages: BABY }
  ),
  sightLoss: sign('sight-lost', 'Vue soudain perdue ou double, même un instant', 'stroke', {
    ages: FROM_6,
    aid: 'stroke',
  }),
  balance: sign(
    'balance-lost',
    'Perte soudaine de l’équilibre : impossible de marcher droit',
    'stroke',
    { ages: FROM_1, aid: 'stroke' }
  ),
  collapse: sign('collapse', 'Malaise qui dure, avec grande pâleur et sueurs froides', 'belly', {
    aid: 'lie-down',
  }),
  fainted: sign(
    'recent-blackout',
    'Perte de connaissance ou convulsions ces dernières 24 heures',
    'unverified'
  ),
  arteritis: sign(
    'temple-jaw',
    'Après 50 ans : tempe sensible, ou mâchoire qui fatigue en mâchant',
    'headache',
    { ages: ADULT }
  ),
  spasms: sign(
    'locked-jaw',
    'Mâchoire bloquée, ou corps raidi par des spasmes douloureux',
    'unverified',
    { ages: FROM_1 }
  ),
  saddle: sign(
    'saddle-numbness',
    'Perte de sensation entre les jambes ou autour de l’anus',
    'back',
    { ages: FROM_6 }
  ),
  sphincters: sign(
    'back-and-bladder',
    'Mal de dos avec peine nouvelle à uriner, ou fuites d’urine ou de selles',
    'back',
    { ages: FROM_6 }
  ),
  growingWeakness: sign(
    'growing-weakness',
    'Les deux jambes ou les deux bras perdent leur force ou leur sensibilité',
    'back'
  ),
  passedStroke: sign(
    'one-side-passed',
    'Un côté faible ou engourdi, ou parole troublée aujourd’hui, même si c’est passé',
    'stroke',
    { ages: FROM_1, aid: 'stroke' }
  ),
  drowsy: sign(
    'drowsy',
    'Somnolence anormale : très peu de réaction, même quand on insiste',
    'headache',
    {
      aid: 'lie-down',
    }
  ),
  heartFaint: sign(
    'faint-and-heart',
    'Évanouissement avec palpitations ou douleur dans la poitrine',
    'faint',
    { ages: FROM_6, aid: 'lie-down' }
  ),
  vertigoDeaf: sign('vertigo-deaf', 'Vertiges avec une baisse soudaine de l’audition', 'vertigo', {
    ages: FROM_6,
  }),
  weakFoot: sign(
    'weak-foot',
    'Perte de force ou engourdissement durable d’un pied ou d’une main',
    'unverified',
    { ages: FROM_6 }
  ),
  bleedingFaint: sign(
    'faint-and-blood-loss',
    'Évanouissement, avec selles noires ou sanglantes, ou autre forte perte de sang',
    'unverified',
    { ages: FROM_1, aid: 'lie-down' }
  ),
  meningism: sign(
    'stiff-neck-and-light',
    'À la fois nuque raide et lumière insupportable, même sans fièvre',
    'gastro',
    { ages: FROM_6 }
  ),
};
