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
  [
    'Gonflement soudain des lèvres',
    'Niveau 1 pour tout motif, sauf si la lèvre elle-même a été cognée ou piquée. Une piqûre dans la bouche reste de niveau 1.',
  ],
  [
    'Sang dans les selles du nourrisson',
    'Niveau 2, sauf de simples traces sur une selle dure, qui évoquent une fissure : niveau 3 si elles reviennent à chaque selle.',
  ],
  [
    'Somnolence qui empêche de rester éveillé',
    'Décrite sous la question de la conscience, et non dans une liste.',
  ],
  [
    'Poitrine lourde ou serrée avec essoufflement ; douleur de la poitrine avant 12 ans',
    'Niveau 1 si elle est soudaine ou, dès 12 ans, si elle ne passe pas : toute crise d’asthme serre la poitrine. Les signes d’infarctus ne sont pas demandés avant 12 ans, ni la brûlure, l’angor connu et la douleur déjà passée avant 16 ans.',
  ],
  [
    'Mal de ventre ou de dos avec douleur de la poitrine ou essoufflement',
    'Niveau 1 si la poitrine serre, si elle fait soudain mal avec un manque d’air, ou si respirer est très difficile. Tel quel, ce signe ferait appeler le 144 pour un reflux ou une contracture.',
  ],
  [
    'Mal de tête avec un œil rouge',
    'Niveau 2 si l’œil est très douloureux, si la vue baisse ou avec des nausées, pour ne pas envoyer un rhume avec conjonctivite à l’hôpital.',
  ],
  [
    'Mal de tête avec fièvre et éruption',
    'Si la fièvre est forte : niveau 1 sous le motif du mal de tête, niveau 2 sous ceux de la fièvre, de la toux, de la peau et des piqûres. Les taches qui restent sous un verre sont de niveau 1 pour tout motif.',
  ],
  [
    'Bruit à l’inspiration au repos ; jambe enflée avec essoufflement',
    'Les sources donnent le niveau 1 ou 2 selon le motif. Le plus urgent est retenu.',
  ],
];
