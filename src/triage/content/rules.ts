import { type AgeBand } from '@balise/contract/age';

import { temperatureText } from '../temperature';
import { type Complaint, type SituationId, UNDER_6 } from './define';
import { type DURATIONS } from './measures';
import { type Source } from './sources';

export interface Facts {
  ageBand: AgeBand;
  complaint: Complaint;
  pain: number;
  duration: (typeof DURATIONS)[number];
  feverC: number | undefined;
  feelsHot: boolean;
  has: (situation: SituationId) => boolean;
}

interface Rule {
  /** 2 is a flag. 3 is a "consult today" sign that counts only against self-care. */
  level: 2 | 3;
  /** For the clinician's document. */
  description: string;
  source: Source;
  applies: (facts: Facts) => boolean;
  reason: (facts: Facts) => string;
}

export const hasFeverAtLeast = ({ feverC }: Facts, limit: number) =>
  feverC !== undefined && feverC >= limit;
const hasTemperatureBelow = ({ feverC }: Facts, limit: number) =>
  feverC !== undefined && feverC < limit;
const hasFever = (facts: Facts) => facts.feelsHot || hasFeverAtLeast(facts, 38);

function reachesComplaintFeverThreshold(facts: Facts): boolean {
  const threshold = facts.complaint.consultFromFeverC ?? Infinity;
  return threshold === 38 ? hasFever(facts) : hasFeverAtLeast(facts, threshold);
}

export const formatPainReason = ({ pain }: Facts) => `Douleur forte, à ${pain} sur 10`;

export function formatFeverReason({ feverC }: Facts): string {
  if (feverC === undefined) return 'Fièvre probable';
  return `${feverC >= 38 ? 'Fièvre' : 'Température basse,'} à ${temperatureText(feverC)}`;
}

/** What pain, duration and temperature mean beyond their weight. */
export const RULES: readonly Rule[] = [
  {
    level: 2,
    description: 'Douleur à 9 ou 10',
    source: 'product',
    applies: ({ pain }) => pain >= 9,
    reason: formatPainReason,
  },
  {
    level: 2,
    description: 'Avant 1 an : 38 °C ou plus, ou corps chaud sans mesure',
    source: 'product',
    applies: (facts) => facts.ageBand === '0-1' && hasFever(facts),
    reason: (facts) => `${formatFeverReason(facts)} avant l’âge d’un an`,
  },
  {
    level: 2,
    description: 'Dès 1 an : 41 °C ou plus',
    source: 'product',
    applies: (facts) => facts.ageBand !== '0-1' && hasFeverAtLeast(facts, 41),
    reason: formatFeverReason,
  },
  {
    level: 2,
    description: 'Avant 6 ans : moins de 36 °C',
    source: 'under5',
    applies: (facts) => UNDER_6.includes(facts.ageBand) && hasTemperatureBelow(facts, 36),
    reason: formatFeverReason,
  },
  {
    level: 2,
    description: 'Dès 6 ans : moins de 35 °C',
    source: 'unverified',
    applies: (facts) => !UNDER_6.includes(facts.ageBand) && hasTemperatureBelow(facts, 35),
    reason: formatFeverReason,
  },
  {
    level: 2,
    description: 'Défenses affaiblies : 38 °C ou plus, ou corps chaud',
    source: 'chemo',
    applies: (facts) => facts.has('weak-immunity') && hasFever(facts),
    reason: (facts) => `${formatFeverReason(facts)} avec des défenses affaiblies`,
  },
  {
    level: 2,
    description: 'Grossesse ou suites de couches : 38 °C ou plus, ou corps chaud',
    source: 'maternal',
    applies: (facts) => facts.has('pregnant') && hasFever(facts),
    reason: (facts) => `${formatFeverReason(facts)} pendant la grossesse ou après l’accouchement`,
  },
  {
    level: 3,
    description:
      'Âge (65 ou 75 ans selon le motif) ou maladie chronique : 38 °C ou plus, ou corps chaud',
    source: 'nhs/flu',
    applies: (facts) =>
      (facts.has('over-65') || facts.has('over-75') || facts.has('chronic-illness')) &&
      hasFever(facts),
    reason: () => 'Fièvre chez une personne âgée ou atteinte d’une maladie chronique',
  },
  {
    level: 3,
    description: '38 °C ou plus, ou corps chaud, après 3 jours de maladie ou plus',
    source: 'nhs/common-cold',
    applies: (facts) => hasFever(facts) && facts.duration.fromHours >= 72,
    reason: () => 'Fièvre présente après 3 jours de maladie',
  },
  {
    level: 3,
    description: 'Fièvre dès le seuil propre au motif ; un corps chaud compte pour 38 °C',
    source: 'unverified',
    applies: reachesComplaintFeverThreshold,
    reason: () => 'Fièvre qui s’ajoute à ce problème',
  },
  {
    level: 3,
    description: 'Douleur dès le seuil propre au motif, depuis 6 heures ou plus',
    source: 'unverified',
    applies: ({ complaint, pain, duration }) =>
      pain >= (complaint.consultFromPain ?? Infinity) && duration.fromHours >= 6,
    reason: ({ pain }) => `Douleur à ${pain} sur 10 qui ne passe pas`,
  },
  {
    level: 3,
    description: 'Durée au-delà de la limite propre au motif',
    source: 'unverified',
    applies: ({ complaint, duration }) =>
      duration.fromHours > (complaint.consultAfterDays ?? Infinity) * 24,
    reason: ({ duration }) => `Le problème dure depuis ${duration.label.toLowerCase()}`,
  },
];
