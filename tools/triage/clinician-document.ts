import { type Level } from '@/models/assessment';
import { adviceAt } from '@/triage/content/advice-by-level';
import { COMPLAINTS } from '@/triage/content/complaints';
import { type Complaint, type Pointers, type Sign } from '@/triage/content/define';
import { FIRST_AID } from '@/triage/content/first-aid';
import { DURATIONS, MEASURES } from '@/triage/content/measures';
import { RULES } from '@/triage/content/rules';
import { MATERNAL } from '@/triage/content/signs/maternal';
import { OPENING_SIGNS, VERY_UNWELL, VITAL } from '@/triage/content/signs/vital';
import { SITUATIONS, USUAL_SITUATIONS } from '@/triage/content/situations';
import { type Source, SOURCES } from '@/triage/content/sources';
import { CONTENT_VERSION } from '@/triage/content/version';

import { formatAgeRange, formatProse, hasCommonAgeBand } from './age-wording';
import { DEPARTURES } from './departures';

const INTRODUCTION = [
  '**Ce contenu a été rédigé par un modèle de langage à partir d’extraits de recommandations. Aucun clinicien ne l’a validé.** Une source atteste un signe, pas son niveau, qui est parfois plus prudent que le sien. « Non vérifié » marque un signe écrit sans source.',
  'Niveaux : 1, appeler le 144 ; 2, aller aux urgences ; 3, consulter aujourd’hui ; 4, se soigner chez soi.',
  'Un signe de niveau 1 ou 2 fixe le niveau, et seul le niveau 1 interrompt le questionnaire. Sinon, les points s’additionnent : 4 une seule fois pour les signes de niveau 3 ; 4 pour une douleur de 7 ou plus ; 2 dès 39 °C, 4 dès 40 °C ; et le poids de la durée. Dès 8 points, le niveau est 2 ; de 4 à 7, il est 3 ; en dessous, 4. Les règles de niveau 3 sur la douleur, la durée et la fièvre ne comptent que si le résultat serait sinon 4.',
];
const POINTER_LABELS = {
  poison: '145',
  distress: '143 ou 147',
  police: '117',
  maternity: 'Maternité',
  ophthalmology: 'Ophtalmologie',
};

const sourceText = (source: Source) =>
  source.startsWith('nhs/')
    ? source.replace('nhs', 'nhs.uk/conditions')
    : SOURCES[source as keyof typeof SOURCES];

function pointersText({ aid, line, specialty }: Pointers): string {
  return [
    aid && FIRST_AID[aid][0],
    line && POINTER_LABELS[line],
    specialty && POINTER_LABELS[specialty],
  ]
    .filter(Boolean)
    .join(' ; ');
}

function table(head: string[], rows: (string | number)[][]): string {
  return [head, head.map(() => '---'), ...rows].map((row) => `| ${row.join(' | ')} |`).join('\n');
}

function signTable(...groups: [Level, readonly Sign[]][]): string {
  return table(
    ['Niveau', 'Signe', 'Âges', 'Source', 'Gestes et orientation'],
    groups.flatMap(([level, signs]) =>
      signs.map((sign) => [
        level,
        sign.text,
        formatAgeRange(sign.ages),
        sourceText(sign.source),
        pointersText(sign),
      ])
    )
  );
}

function complaintSection(complaint: Complaint): string[] {
  const { alwaysConsult, consultAfterDays, consultFromPain, consultFromFeverC, advice } = complaint;
  const situationLevels = { ...USUAL_SITUATIONS, ...complaint.situations };
  const situations = SITUATIONS.flatMap(({ id, text, ages }) =>
    situationLevels[id] && id !== complaint.implies && hasCommonAgeBand(ages, complaint.ages)
      ? [`${text} (${situationLevels[id]})`]
      : []
  );
  const levels: Level[] = advice.consultIf ? [1, 2, 3, 4] : [1, 2, 3];
  const facts = {
    Âges: formatAgeRange(complaint.ages),
    'Mots de recherche': complaint.synonyms,
    'Gestes et orientation': pointersText(complaint),
    'Situations, avec le niveau que chacune donne seule': situations.join(' ; '),
    'Au moins niveau 3': alwaysConsult && formatProse(alwaysConsult),
    'Niveau 3 au-delà de': consultAfterDays && `${consultAfterDays} jours`,
    'Niveau 3 dès une douleur de': consultFromPain && `${consultFromPain} sur 10`,
    'Niveau 3 dès une fièvre de': consultFromFeverC && `${consultFromFeverC}\u00a0°C`,
  };
  return [
    `### ${complaint.label}`,
    Object.entries(facts)
      .flatMap(([name, value]) => (value ? `- ${name}\u00a0: ${value}` : []))
      .join('\n'),
    signTable([1, complaint.call], [2, complaint.emergency], [3, complaint.today ?? []]),
    table(
      ['Niveau', 'À faire', 'À éviter', 'Recours plus urgent si'],
      levels.map((level) => [
        level,
        ...Object.values(adviceAt(level, advice)).map((prose) =>
          formatProse(prose, complaint.ages)
        ),
      ])
    ),
  ];
}

/** The whole content as French Markdown. */
export function clinicianDocument(): string[] {
  return [
    `# Balise\u00a0: contenu clinique, version ${CONTENT_VERSION}`,
    ...INTRODUCTION,
    '## Signes demandés pour tout motif',
    signTable([1, [...OPENING_SIGNS, ...Object.values(VITAL)]], [2, VERY_UNWELL]),
    ...OPENING_SIGNS.map(({ question = [], hint = [] }) => formatProse([question, hint])),
    '## Situations',
    table(
      ['Situation', 'Âges', 'Source'],
      SITUATIONS.map(({ text, ages, source }) => [text, formatAgeRange(ages), sourceText(source)])
    ),
    '## Signes ajoutés pendant la grossesse et après un accouchement',
    signTable([1, MATERNAL.call], [2, MATERNAL.emergency]),
    '## Douleur, durée et température',
    ...MEASURES.map(({ text, hint }) => formatProse([text, hint])),
    table(
      ['Durée', 'Poids'],
      DURATIONS.map(({ label, weight }) => [label, weight])
    ),
    table(
      ['Niveau', 'Règle', 'Source'],
      RULES.map(({ level, description, source }) => [level, description, sourceText(source)])
    ),
    '## Signes des recommandations non demandés tels quels',
    table(['Signe', 'Pourquoi'], DEPARTURES),
    '## Motifs',
    ...COMPLAINTS.flatMap(complaintSection),
    '## Premiers gestes',
    ...Object.values(FIRST_AID).flatMap(([title, ...steps]) => [
      `### ${title}`,
      steps.map((step) => `- ${formatProse(step)}`).join('\n'),
    ]),
  ].map((block) => `${block}\n`);
}
