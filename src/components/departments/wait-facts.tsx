import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { TRAVEL_ICONS } from '@/components/common/travel-mode-picker';
import { Fact } from '@/components/ui/fact';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useStored } from '@/hooks/use-stored';
import { formatDistance, formatDuration, formatMoment, formatWallClock } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type Outlook } from '@/lib/outlook';

import { WaitFigure } from './wait-figure';

export function WaitFacts(outlook: Outlook) {
  const { travel, stale, closure, closesSoon } = outlook;
  const occupancy = closure ? undefined : outlook.occupancy;
  const now = useNow();
  const mode = useStored('settings', (settings) => settings.travelMode);
  const moment = occupancy && formatMoment(occupancy.updatedAt, now);
  return (
    <View className="gap-1.5">
      <WaitFigure {...outlook} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
        {occupancy ? (
          <Fact icon={Users}>{t('wait.patients', { number: occupancy.patientsWaiting })}</Fact>
        ) : null}
        {closure?.reopens ? (
          <Fact icon={DoorOpen}>
            {t('wait.opens', { moment: formatWallClock(closure.reopens, now) })}
          </Fact>
        ) : null}
        {travel ? (
          <Fact icon={TRAVEL_ICONS[mode]}>
            {t(travel.estimated ? 'travel.estimate' : 'travel.route', {
              distance: formatDistance(travel.meters),
              duration: formatDuration(travel.minutes),
            })}
          </Fact>
        ) : null}
      </View>
      {moment && stale ? (
        <Fact icon={Clock}>
          <Text size="caption" weight="strong">
            {t('wait.stale')}
          </Text>
          {` · ${t('wait.staleSince', { moment })}`}
        </Fact>
      ) : null}
      {moment && !stale ? <Fact icon={Clock}>{t('wait.updated', { moment })}</Fact> : null}
      {closesSoon ? (
        <Fact icon={DoorClosed} tone="caution" weight="strong">
          {t('wait.closesSoon')}
        </Fact>
      ) : null}
    </View>
  );
}
