import { isActive, isFinal } from '@balise/contract/announcement-state';
import Info from 'lucide-react-native/icons/info';
import Megaphone from 'lucide-react-native/icons/megaphone';

import { Callout } from '@/components/common/callout';
import { NothingStored } from '@/components/common/nothing-stored';
import { Screen } from '@/components/common/screen';
import { WaitsButton } from '@/components/common/waits-button';
import { CancelPendingCallout } from '@/components/status/cancel-pending-callout';
import { StatusActions } from '@/components/status/status-actions';
import { StatusCard } from '@/components/status/status-card';
import { StatusTimeline } from '@/components/status/status-timeline';
import { Fact } from '@/components/ui/fact';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

export default function AnnouncementRoute() {
  const current = useStored('announcement', (state) => state.current);
  const online = useStored('device', (device) => device.online);
  if (!current) {
    return (
      <Screen title={t('status.title')} actions={<WaitsButton />}>
        <CancelPendingCallout />
        <NothingStored
          icon={Megaphone}
          title={t('status.emptyTitle')}
          message={t('status.emptyMessage')}
        />
      </Screen>
    );
  }
  const { state, status } = current;
  return (
    <Screen
      title={t('status.title')}
      hasLeadHeading
      step={current.id}
      actions={<StatusActions {...current} />}
    >
      <StatusCard {...current} />
      {state === 'cancelled' ? <CancelPendingCallout /> : null}
      {online || isFinal(state) ? null : (
        <Callout>{t(state === 'failed' ? 'announce.obstacle.offline' : 'status.offline')}</Callout>
      )}
      {status && (isActive(state) || state === 'arrived') ? <StatusTimeline {...status} /> : null}
      {isFinal(state) ? null : <Fact icon={Info}>{t('status.caveat')}</Fact>}
    </Screen>
  );
}
