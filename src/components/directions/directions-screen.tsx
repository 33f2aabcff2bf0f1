import { isActive } from '@balise/contract/announcement-state';
import { type Address } from '@balise/contract/travel';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { LeadHeading } from '@/components/common/lead-heading';
import { Screen } from '@/components/common/screen';
import { TravelModePicker } from '@/components/common/travel-mode-picker';
import { AnnounceButton } from '@/components/departments/announce-button';
import { FormScroller } from '@/components/form/form-scroller';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useJourney } from '@/hooks/use-journey';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';
import { type Outlook } from '@/lib/outlook';

import { JourneyView } from './journey-view';
import { MapsAppButton } from './maps-app-button';
import { StartChooser } from './start-chooser';

export function DirectionsScreen({ department }: Outlook) {
  const { permission, point, request } = useStored('position', (position) => position);
  const announced = useStored(
    'announcement',
    ({ current }) => current?.department.id === department.id && isActive(current.state)
  );
  // Null while the patient is choosing another start.
  const [start, setStart] = useState<Address | 'here' | null>('here');
  const journey = useJourney(start === 'here' ? point : start, department);

  const neverAsked = permission === 'undetermined';
  useEffect(() => {
    if (neverAsked) void request();
  }, [neverAsked, request]);

  const actions = (
    <>
      {announced ? null : (
        <AnnounceButton department={department} etaMinutes={journey?.travel.minutes} />
      )}
      <MapsAppButton {...department} />
    </>
  );
  return (
    <Screen title={t('directions.title')} hasLeadHeading scroller={FormScroller} actions={actions}>
      {start && journey ? (
        <>
          <View className="flex-row items-center">
            <View className="flex-1">
              <LeadHeading size="lead">{department.name}</LeadHeading>
              <Text size="caption" tone="muted">
                {t('directions.from', {
                  start: start === 'here' ? t('directions.here') : start.label,
                })}
              </Text>
            </View>
            <IconButton
              icon={Pencil}
              tone="primary"
              label={t('directions.changeStart')}
              onPress={() => setStart(null)}
            />
          </View>
          <TravelModePicker />
          <JourneyView department={department} journey={journey} />
        </>
      ) : (
        <StartChooser department={department} onChoose={setStart} />
      )}
    </Screen>
  );
}
