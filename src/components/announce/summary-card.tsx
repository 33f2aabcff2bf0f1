import { type AssessmentSummary } from '@balise/contract/announcement';

import { LabelledValues } from '@/components/common/labelled-values';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { temperatureText } from '@/triage/temperature';

/** Drawn from the very summary that is sent, so that consent covers exactly that. */
export function SummaryCard({
  complaint,
  level,
  reasons,
  painScore,
  duration,
  feverC,
}: AssessmentSummary) {
  const rows = [
    {
      label: t('announce.sent.complaint'),
      value: `${complaint} · ${t('result.level', { level })}`,
    },
    { label: t('announce.sent.reasons'), value: reasons.join('\n') },
    {
      label: t('announce.sent.pain'),
      value: painScore === undefined ? undefined : t('question.pain', { score: painScore }),
    },
    { label: t('announce.sent.duration'), value: duration },
    {
      label: t('announce.sent.fever'),
      value: feverC === undefined ? undefined : temperatureText(feverC),
    },
  ];
  return (
    <Card title={t('announce.summary')}>
      <LabelledValues rows={rows} />
      <Text size="caption" tone="muted">
        {t('announce.summaryHint')}
      </Text>
    </Card>
  );
}
