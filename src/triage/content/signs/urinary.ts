import { FROM_1, FROM_6, FROM_12, sign } from '../define';

export const URINARY = {
  retention: sign('cannot-urinate', 'Impossible d’uriner malgré l’envie', 'belly', {
    ages: FROM_1,
  }),
  colic: sign(
    'flank-colic',
    'Douleur violente au flanc, qu’aucune position ne calme',
    'unverified',
    { ages: FROM_6 }
  ),
  flankFever: sign(
    'flank-fever',
    'Douleur d’un côté du dos, sous les côtes, avec de la fièvre',
    'uti',
    { ages: FROM_6 }
  ),
  testicle: sign('testicle-pain', 'Testicule soudain douloureux ou enflé', 'testis'),
  burning: sign(
    'urine-burning',
    'Brûlures en urinant, ou envies nouvelles et très fréquentes',
    'uti',
    { ages: FROM_1 }
  ),
  blood: sign('urine-blood', 'Sang dans l’urine', 'uti'),
  sores: sign('genital-sores', 'Pus, cloques ou plaie sur les parties génitales', 'unverified'),
  soakedPads: sign(
    'soaked-pads',
    'Saignement vaginal qui trempe une protection par heure',
    'unverified',
    { ages: FROM_12, specialty: 'maternity' }
  ),
  rhabdomyolysis: sign('brown-urine', 'Urine brune et muscles très douloureux', 'unverified', {
    ages: FROM_6,
  }),
  flankToGroin: sign(
    'flank-to-groin',
    'Douleur d’un flanc qui descend vers l’aine, ou avec du sang dans l’urine',
    'unverified',
    { ages: FROM_6 }
  ),
};
