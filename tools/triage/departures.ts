/** Level-1 and level-2 signs of the guidelines that are not asked as written, and why. */
export const DEPARTURES: [sign: string, why: string][] = [
  [
    'Niveau 2 sans moyen de transport sûr',
    'Non demandé : ce n’est pas un symptôme. Chaque conseil de niveau 2 dit d’appeler le 144 dans ce cas.',
  ],
  [
    'Signes maternels jusqu’à un an après l’accouchement',
    'Posés pour tout motif jusqu’à 6 semaines, et sans limite sous le motif de la grossesse. Au-delà, la règle des 38 °C enverrait chaque rhume fébrile aux urgences.',
  ],
  [
    'Fièvre à 38 °C avant 3 mois, à 39 °C de 3 à 6 mois',
    'Couverts par une règle plus stricte : niveau 2 dès 38 °C avant un an.',
  ],
  [
    'Plus de 60 respirations par minute',
    'Un parent inquiet compte mal. Remplacé par la respiration très rapide ou le tirage.',
  ],
  [
    'Geignement ou tirage intense de l’enfant',
    'Décrits sous la question de la respiration, et non dans une liste.',
  ],
  [
    'Lèvres pâles avec essoufflement',
    'La pâleur seule est trop peu spécifique. Les lèvres bleues, la peau grise et le manque d’air au repos sont demandés.',
  ],
  [
    'Respiration sifflante de l’enfant',
    'Niveau 2 avant 6 ans. Ensuite niveau 3, sauf tirage, manque d’air au repos ou spray inefficace.',
  ],
  [
    'Mal de gorge sévère qui empire vite',
    'Niveau 2 et non 1, tant que la salive passe et que l’inspiration est silencieuse ; ces deux signes sont de niveau 1.',
  ],
  [
    'Trouble de la mémoire avec mal de tête ; parole pâteuse avec fièvre ou froid',
    'Couverts par la confusion et le trouble de la parole, demandés pour tout motif.',
  ],
  [
    'Brûlure du visage, du cou, d’une main, d’une articulation ou du sexe ; brûlure étendue ou circulaire',
    'Comptent s’il y a des cloques ou une peau à vif, pour ne pas envoyer une simple rougeur à l’hôpital.',
  ],
  [
    'Cloques ou taches en cible après un médicament ou une infection',
    'Niveau 2 si la peau se décolle ou si les muqueuses sont atteintes. Toute autre éruption après un médicament est de niveau 3.',
  ],
  [
    'Confusion, trouble de la parole, de la vue ou de l’équilibre, mal de tête brutal, nuque raide',
    'Non demandés aux âges où l’enfant ne peut ni les dire ni les montrer. Le tonus, le regard, le cri et la fontanelle les remplacent.',
  ],
];
