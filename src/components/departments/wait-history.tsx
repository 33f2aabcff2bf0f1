import { useState } from 'react';

import { BulletList } from '@/components/common/bullet-list';
import { Busy } from '@/components/common/busy';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useNow } from '@/hooks/use-now';
import { formatDuration, formatTime } from '@/lib/format';
import { HISTORY_HOURS, type HistorySlot, historySlots } from '@/lib/history-slots';
import { t } from '@/lib/i18n';

import { HistoryChart } from './history-chart';

const describeSlot = ({ end, reading }: HistorySlot) =>
  t('history.value', {
    time: formatTime(reading?.updatedAt ?? end),
    value: reading ? formatDuration(reading.waitMinutes) : t('history.noReading'),
  });

function describeRange(waits: number[]): string {
  const least = formatDuration(Math.min(...waits));
  const most = formatDuration(Math.max(...waits));
  return least === most
    ? t('history.steady', { duration: most })
    : t('history.summary', { least, most });
}

interface WaitHistoryProps {
  departmentId: string;
}

export function WaitHistory({ departmentId }: WaitHistoryProps) {
  const { backend } = useApp().services;
  const { data, isLoading } = useLiveQuery(['history', departmentId], () =>
    backend.readHistory(departmentId, HISTORY_HOURS)
  );
  const [listed, setListed] = useState(false);
  const slots = historySlots(data ?? [], useNow());
  const waits = slots.flatMap(({ reading }) => reading?.waitMinutes ?? []);

  if (isLoading) return <Busy />;
  if (waits.length === 0)
    return <Text tone="muted">{t(data ? 'history.empty' : 'history.unavailable')}</Text>;

  const summary = [
    describeRange(waits),
    ...(waits.length < slots.length ? [t('history.gaps')] : []),
  ].join(' ');
  return (
    <>
      <HistoryChart
        slots={slots}
        longestWait={Math.max(...waits)}
        label={t('history.chart', { summary })}
      />
      <Text size="caption" tone="muted">
        {summary}
      </Text>
      <Button
        variant="quiet"
        aria-expanded={listed}
        label={t(listed ? 'history.hide' : 'history.show')}
        onPress={() => setListed(!listed)}
        className="-my-2"
      />
      {listed ? <BulletList items={slots.map(describeSlot)} /> : null}
    </>
  );
}
