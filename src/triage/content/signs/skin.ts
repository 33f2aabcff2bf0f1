import { FROM_12, sign } from '../define';

export const SKIN = {
  anaphylaxis: sign(
    'allergy-breathing',
    'Gorge serrée, sifflement ou malaise après aliment, remède, piqûre ou urticaire',
    'nhs/anaphylaxis',
    { aid: 'anaphylaxis' }
  ),
  adrenaline: sign('adrenaline-used', 'Un stylo d’adrénaline vient d’être utilisé', 'unverified', {
    aid: 'anaphylaxis',
  }),
  hivesVomiting: sign(
    'hives-vomiting',
    'Plaques qui démangent, avec vomissements ou mal de ventre',
    'unverified',
    { aid: 'anaphylaxis' }
  ),
  knownAllergen: sign(
    'known-allergen',
    'Contact à l’instant avec ce qui a déjà causé une allergie grave',
    'unverified'
  ),
  peeling: sign(
    'peeling-skin',
    'Peau qui se décolle, ou taches en cible avec plaies de la bouche ou des yeux',
    'nhs/stevens-johnson-syndrome'
  ),
  necrosis: sign(
    'dark-blotches',
    'Peau qui noircit, ou douleur extrême pour une petite lésion',
    'nhs/necrotising-fasciitis'
  ),
  spreadingFever: sign(
    'redness-with-fever',
    'Zone rouge et chaude qui s’étend d’heure en heure, avec de la fièvre',
    'unverified'
  ),
  infected: sign(
    'infected-skin',
    'Zone rouge, chaude et douloureuse qui grandit, ou pus',
    'nhs/cellulitis'
  ),
  hives: sign(
    'spreading-hives',
    'Urticaire (comme des piqûres d’ortie) étendue, fébrile ou de plus de 2 jours',
    'nhs/hives'
  ),
  tick: sign(
    'ring-or-tick',
    'Anneau rouge qui s’élargit, ou fièvre après une piqûre de tique',
    'nhs/lyme-disease'
  ),
  shingles: sign(
    'one-sided-blisters',
    'Boutons ou cloques douloureux, en bande, d’un seul côté',
    'nhs/shingles'
  ),
  newDrug: sign('rash-after-drug', 'Éruption apparue après un nouveau médicament', 'unverified'),
  eyelids: sign(
    'eyelid-and-fever',
    'Tour d’un œil rouge et très enflé, avec de la fièvre',
    'unverified'
  ),
  redEye: sign(
    'red-eye-and-sight',
    'Œil rouge et très douloureux, ou rouge avec vue baissée ou nausées',
    'eye',
    { specialty: 'ophthalmology' }
  ),
  bruises: sign('unexplained-bruises', 'Bleus ou saignements répétés, sans raison', 'unverified'),
  measles: sign('rash-cough-red-eyes', 'Éruption avec fièvre, toux et yeux rouges', 'nhs/measles', {
    aid: 'contagious',
  }),
  diabeticFoot: sign('diabetic-foot', 'Plaie au pied avec un diabète', 'unverified', {
    ages: FROM_12,
  }),
  generalisedReaction: sign(
    'widespread-after-intake',
    'Visage enflé ou plaques partout, juste après un aliment ou un médicament',
    'unverified'
  ),
  infectedHand: sign(
    'hand-after-wound',
    'Toute une main ou une articulation rouge et enflée, après morsure ou plaie',
    'unverified'
  ),
};
