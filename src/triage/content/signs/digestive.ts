import { ADULT, BABY, CHILD, FROM_1, FROM_6, sign, UNDER_6 } from '../define';

export const GUT = {
  vomitBlood: sign('vomit-blood', 'Vomissement de sang, ou noir comme du marc de café', 'belly', {
    aid: 'lie-down',
  }),
  aneurysm: sign(
    'abrupt-pain-over-60',
    'Douleur brutale et intense au ventre ou au dos, après 60 ans',
    'unverified',
    { ages: ADULT, aid: 'lie-down' }
  ),
  rigid: sign('rigid-belly', 'Le ventre est dur ou fait très mal au toucher', 'belly'),
  severePain: sign(
    'intense-belly-pain',
    'Mal de ventre brutal ou violent, qui ne lâche pas',
    'belly',
    {
      ages: FROM_1,
    }
  ),
  movedRight: sign(
    'moved-lower-right',
    'La douleur s’est déplacée en bas à droite',
    'nhs/appendicitis',
    { ages: FROM_1 }
  ),
  blackStool: sign(
    'black-stool',
    'Selles noires comme du goudron, ou beaucoup de sang ou de caillots',
    'rectal'
  ),
  childBlood: sign(
    'child-bloody-stool',
    'Diarrhée sanglante, ou selles comme de la gelée rouge',
    'trousseau',
    { ages: CHILD }
  ),
  adultBlood: sign('bloody-stool', 'Sang mêlé aux selles ou à la diarrhée', 'rectal', {
    ages: ADULT,
  }),
  greenVomit: sign('green-vomit', 'Vomissement vert foncé', 'gastro'),
  blocked: sign(
    'no-stool-no-wind',
    'Plus aucune selle ni aucun gaz, avec un ventre gonflé ou des vomissements',
    'belly'
  ),
  groinLump: sign('groin-lump', 'Boule dure et douloureuse à l’aine ou au nombril', 'unverified'),
  screamingFits: sign(
    'screaming-fits',
    'Crises de hurlements avec pâleur, jambes repliées',
    'unverified',
    { ages: UNDER_6 }
  ),
  keepsNothing: sign(
    'keeps-no-drink',
    'Même de petites gorgées sont vomies, depuis 8 heures ou plus',
    'gastro'
  ),
  jaundice: sign('yellow-skin', 'Peau ou blanc des yeux jaunes', 'nhs/jaundice'),
  projectile: sign('projectile-vomit', 'Vomissements en jet après chaque repas', 'unverified', {
    ages: BABY,
  }),
  babyBlood: sign(
    'nappy-blood',
    'Sang dans les selles, sauf de simples traces sur une selle dure',
    'baby',
    { ages: BABY }
  ),
  constipation: sign(
    'no-stool-for-a-week',
    'Aucune selle depuis une semaine, ou constipation avec vomissements',
    'unverified'
  ),
  localisedWithFever: sign(
    'one-side-and-fever',
    'Douleur fixe d’un côté du ventre, avec fièvre ou jaunisse',
    'unverified',
    { ages: FROM_6 }
  ),
  lowerRight: sign(
    'fixed-lower-right',
    'Douleur qui reste fixée en bas à droite du ventre',
    'nhs/appendicitis',
    { ages: FROM_1 }
  ),
  afterSurgery: sign(
    'belly-after-surgery',
    'Douleur nouvelle ou vomissements dans les 2 mois après une opération du ventre',
    'unverified'
  ),
};
