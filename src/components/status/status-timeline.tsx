import { type AnnouncementStatus } from '@balise/contract/announcement';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { TwoLines } from '@/components/ui/two-lines';
import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';

export function StatusTimeline({
  state,
  sentAt,
  receivedAt,
  endedAt,
  expectedAt,
}: AnnouncementStatus) {
  const steps = [
    { name: 'sent', doneAt: sentAt, until: undefined },
    { name: 'received', doneAt: receivedAt, until: t('status.waiting') },
    {
      name: 'arrived',
      doneAt: state === 'arrived' ? endedAt : null,
      until: t('status.expected', { time: formatTime(expectedAt) }),
    },
  ] as const;
  return (
    <Card role="list">
      {steps.map(({ name, doneAt, until }) => (
        <View key={name} accessible role="listitem" className="flex-row gap-3">
          <View className="items-center gap-1">
            <View
              className={`h-7 w-7 items-center justify-center rounded-full border-2 ${doneAt ? 'border-success bg-success' : 'border-outline bg-card'}`}
            >
              {doneAt ? <Icon as={Check} tone="card" size={16} /> : null}
            </View>
            {name === 'arrived' ? null : <View className="-mb-2 w-0.5 grow bg-border" />}
          </View>
          <TwoLines label={t(`status.step.${name}`)} detail={doneAt ? formatTime(doneAt) : until} />
        </View>
      ))}
    </Card>
  );
}
