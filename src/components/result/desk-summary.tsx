import { LabelledValues } from '@/components/common/labelled-values';
import { LeadHeading } from '@/components/common/lead-heading';
import { Screen } from '@/components/common/screen';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type Assessment } from '@/models/assessment';
import { describeAnswers } from '@/triage/summary';

interface DeskSummaryProps {
  assessment: Assessment;
}

export function DeskSummary({ assessment }: DeskSummaryProps) {
  const advice = { label: t('summary.advice'), value: t(`result.heading.${assessment.level}`) };
  return (
    <Screen title={t('summary.title')} hasLeadHeading>
      <LeadHeading>{t('summary.heading')}</LeadHeading>
      <Card>
        <LabelledValues large rows={[...describeAnswers(assessment), advice]} />
      </Card>
      <Text tone="muted">
        {t('summary.selfReported', { date: formatDateTime(assessment.createdAt) })}
      </Text>
    </Screen>
  );
}
