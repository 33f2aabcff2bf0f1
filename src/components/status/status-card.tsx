import { isFinal } from '@balise/contract/announcement-state';
import { View } from 'react-native';

import { Busy } from '@/components/common/busy';
import { LargeCode } from '@/components/common/large-code';
import { LeadHeading } from '@/components/common/lead-heading';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { stageOf } from '@/lib/announcement-stage';
import { t } from '@/lib/i18n';
import { type Announcement } from '@/models/announcement';

function explain(announcement: Announcement): string | null {
  const stage = stageOf(announcement);
  if (stage === 'sent' || stage === 'arrived' || stage === 'expired' || stage === 'undelivered')
    return t(`status.detail.${stage}`);
  if (stage !== 'failed') return null;
  switch (announcement.failure) {
    case 'department_not_accepting':
    case 'unknown_department':
      return t('announce.obstacle.notAccepting');
    case 'rate_limited':
      return t('status.failure.rateLimited');
    case 'no_answer':
    case 'internal_error':
    case 'unavailable':
      return t('status.failure.unconfirmed');
    default:
      return t('status.failure.refused');
  }
}

export function StatusCard(announcement: Announcement) {
  const { department, state, status } = announcement;
  const stage = stageOf(announcement);
  const explanation = explain(announcement);
  const reference = state === 'arrived' || !isFinal(state) ? status?.reference : undefined;
  return (
    <Card>
      <View className="gap-1">
        <Text size="caption" tone="muted" className="text-center">
          {department.name}
        </Text>
        <LeadHeading
          tone={stage === 'failed' || stage === 'undelivered' ? 'caution' : 'ink'}
          aria-live="polite"
          className="text-center"
        >
          {t(`status.heading.${stage}`)}
        </LeadHeading>
      </View>
      {state === 'sending' ? <Busy label={t('status.detail.sending')} /> : null}
      {explanation ? <Text className="text-center">{explanation}</Text> : null}
      {reference ? (
        <View>
          <Text size="caption" tone="muted" className="text-center">
            {t('status.code')}
          </Text>
          <LargeCode code={`${reference.slice(0, 4)} ${reference.slice(4)}`} />
        </View>
      ) : null}
    </Card>
  );
}
