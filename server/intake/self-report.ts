import { type AssessmentSummary } from '@balise/contract/announcement';

export interface ReportedItem {
  code: string;
  label: string;
  value: string | number | Date;
  /** UCUM */
  unit?: string;
}

/** The self-check as the care team reads it, each label saying that no clinician made it. */
export function selfReportOf(summary: AssessmentSummary | undefined): ReportedItem[] {
  if (!summary) return [];
  const items = [
    {
      code: 'LEVEL',
      label: 'Niveau Balise, de 2 = urgences à 4 = soins à domicile',
      value: summary.level,
    },
    { code: 'SIGNS', label: 'Signes', value: summary.reasons.join('\n') || undefined },
    { code: 'PAIN', label: 'Douleur de 0 à 10', value: summary.painScore },
    { code: 'DURATION', label: 'Durée', value: summary.duration },
    { code: 'FEVER', label: 'Température en °C', value: summary.feverC, unit: 'Cel' },
    { code: 'ASSESSED', label: 'Heure des réponses', value: new Date(summary.assessedAt) },
    { code: 'VERSION', label: 'Version du questionnaire', value: summary.contentVersion },
  ];
  return items.flatMap(({ label, value, ...item }) =>
    value === undefined ? [] : [{ ...item, value, label: `${label} (auto-évaluation)` }]
  );
}
