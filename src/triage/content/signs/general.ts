import { BABY, FROM_1, FROM_6, FROM_12, sign, UNDER_6, UNDER_12 } from '../define';

export const GENERAL = {
  dry: sign('no-urine', 'Pas d’urine depuis 12 heures, ou yeux creux et bouche sèche', 'gastro'),
  drinksLess: sign(
    'drinks-half',
    'Boit moitié moins, pleure sans larmes ou n’a pas uriné depuis 8 heures',
    'gastro',
    { ages: UNDER_6 }
  ),
  refusesFeeds: sign(
    'refuses-feeds',
    'Refus de plusieurs tétées ou biberons de suite, ou bébé trop endormi pour boire',
    'gastro',
    {
      ages: BABY,
    }
  ),
  inconsolable: sign('inconsolable', 'Pleurs que rien ne calme depuis plus de 2 heures', 'nantes', {
    ages: UNDER_6,
  }),
  listless: sign('listless', 'Plus aucun sourire ni intérêt pour rien, même par moments', 'fever', {
    ages: UNDER_6,
  }),
  rigors: sign(
    'rigors',
    'Tremblements violents impossibles à arrêter, ou muscles atrocement douloureux',
    'sepsis',
    { ages: FROM_6 }
  ),
  tropics: sign(
    'fever-after-tropics',
    'Fièvre après un séjour sous les tropiques ces 12 derniers mois',
    'nhs/malaria'
  ),
  afterSurgery: sign(
    'fever-after-surgery',
    'Fièvre dans le mois qui suit une opération',
    'unverified'
  ),
  feverRash: sign(
    'fever-rash-headache',
    'Forte fièvre avec éruption, et fort mal de tête ou vomissements',
    'unverified',
    { ages: FROM_1 }
  ),
  longFever: sign(
    'fever-five-days',
    'Fièvre chaque jour depuis 5 jours ou plus, ou qui revient après un mieux',
    'fever'
  ),
  bedridden: sign(
    'fever-bedridden',
    'Forte fièvre avec un épuisement qui oblige à rester au lit',
    'unverified',
    { ages: FROM_6 }
  ),
  diabeticVomiting: sign(
    'diabetes-vomiting',
    'Diabète avec des vomissements',
    'nhs/diabetic-ketoacidosis'
  ),
  ketotic: sign(
    'thirst-and-breath',
    'Soif et urines abondantes, avec haleine fruitée, nausées ou somnolence',
    'nhs/diabetic-ketoacidosis'
  ),
  thirst: sign(
    'new-thirst',
    'Soif inhabituelle et urines abondantes depuis des jours',
    'unverified'
  ),
  weightLoss: sign('weight-loss', 'Perte de poids sans raison', 'unverified'),
  pallor: sign('pale-and-tired', 'Pâleur et fatigue inhabituelles depuis des jours', 'unverified'),
  earache: sign(
    'earache',
    'Oreille douloureuse, qui coule ou sans cesse touchée en pleurant',
    'ear'
  ),
  kawasaki: sign(
    'fever-red-eyes-lips',
    'Fièvre depuis 5 jours, avec yeux et lèvres rouges ou mains enflées',
    'unverified',
    { ages: UNDER_12 }
  ),
  hypoglycaemia: sign(
    'low-sugar-unresponsive',
    'Diabète : sucre bas, avec des réactions anormales',
    'nhs/low-blood-sugar',
    { aid: 'low-sugar' }
  ),
  earlyDehydration: sign(
    'dark-urine',
    'Bouche très sèche, urines rares et foncées, ou tête qui tourne à chaque lever',
    'nhs/dehydration',
    { ages: FROM_6 }
  ),
  toxicShock: sign(
    'tampon-fever',
    'Forte fièvre ou éruption avec un tampon ou une coupe menstruelle',
    'nhs/toxic-shock-syndrome',
    { ages: FROM_12 }
  ),
  dialysisOrAdrenal: sign(
    'dialysis-or-adrenal',
    'Dialyse ou insuffisance surrénale, avec faiblesse, malaise ou vomissements',
    'unverified'
  ),
};
