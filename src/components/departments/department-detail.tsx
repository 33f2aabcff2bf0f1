import { genevaClock } from '@balise/contract/geneva-time';
import { describePeriods, periodsOn } from '@balise/contract/opening-hours';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';

import { CallDepartmentButton } from '@/components/common/call-department-button';
import { DirectionsButton } from '@/components/common/directions-button';
import { LeadHeading } from '@/components/common/lead-heading';
import { MapFrame } from '@/components/common/map-frame';
import { Screen } from '@/components/common/screen';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useVisit } from '@/hooks/use-visit';
import { t } from '@/lib/i18n';
import { type Outlook } from '@/lib/outlook';

import { AnnounceButton } from './announce-button';
import { WaitFacts } from './wait-facts';
import { WaitHistory } from './wait-history';

export function DepartmentDetail(outlook: Outlook) {
  const { department, travel } = outlook;
  const { id, name, address, schedule } = department;
  const { params } = useVisit();
  const hours = describePeriods(periodsOn(schedule, genevaClock(useNow()).date));

  const actions = (
    <>
      <AnnounceButton department={department} etaMinutes={travel?.minutes} />
      <DirectionsButton variant="outline" params={{ ...params, id }} />
    </>
  );
  return (
    <Screen title={t('department.title')} hasLeadHeading actions={actions}>
      <LeadHeading>{name}</LeadHeading>
      <Card>
        <WaitFacts {...outlook} />
        <Text size="caption" tone="muted">
          {t('department.estimate')}
        </Text>
      </Card>
      <Card title={t('department.access')}>
        <Fact selectable icon={MapPin} size="body" tone="ink">
          {address}
        </Fact>
        <Fact icon={Clock} size="body" tone="ink">
          {t('department.today', { hours })}
        </Fact>
        {schedule ? <Fact icon={CalendarDays}>{department.openHours}</Fact> : null}
        <MapFrame destination={department} label={t('map.pin', { name, address })} />
        <CallDepartmentButton phone={department.phone} />
      </Card>
      <Card title={t('history.title')}>
        <WaitHistory departmentId={id} />
      </Card>
    </Screen>
  );
}
