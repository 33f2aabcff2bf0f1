import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatDuration } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type Outlook } from '@/lib/outlook';

import { CrowdingBadge } from './crowding-badge';

/** A closed department shows no wait: its empty waiting room would read as the best choice. */
export function WaitFigure({ occupancy, stale, closure }: Outlook) {
  if (closure || !occupancy) {
    const closed = closure?.already ? 'wait.closed' : 'wait.closedOnArrival';
    return (
      <Text size="lead" weight="strong" tone="muted">
        {t(closure ? closed : 'wait.unavailable')}
      </Text>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
        <Text size="display" weight="strong" tone={stale ? 'muted' : 'ink'}>
          {t('wait.estimate', { duration: formatDuration(occupancy.waitMinutes) })}
        </Text>
        <Text size="caption" tone="muted">
          {t('wait.suffix')}
        </Text>
      </View>
      <CrowdingBadge level={occupancy.level} stale={stale} />
    </View>
  );
}
