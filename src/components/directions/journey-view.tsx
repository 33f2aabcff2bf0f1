import { type Department } from '@balise/contract/department';
import { MINUTE_MS } from '@balise/contract/geneva-time';
import { decode } from '@googlemaps/polyline-codec';
import { View } from 'react-native';

import { Callout } from '@/components/common/callout';
import { MapFrame } from '@/components/common/map-frame';
import { Text } from '@/components/ui/text';
import { type Journey } from '@/hooks/use-journey';
import { useNow } from '@/hooks/use-now';
import { useSpoken } from '@/hooks/use-spoken';
import { useStored } from '@/hooks/use-stored';
import { useVisit } from '@/hooks/use-visit';
import { formatDistance, formatDuration, formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';

import { RouteSteps } from './route-steps';

interface JourneyViewProps {
  department: Department;
  journey: Journey;
}

export function JourneyView({
  department,
  journey: { start, route, travel, lack },
}: JourneyViewProps) {
  const { name, address } = department;
  const { assessment, patientType } = useVisit();
  const byCar = useStored('settings', (settings) => settings.travelMode === 'car');
  const duration = formatDuration(travel.minutes);
  const distance = formatDistance(travel.meters);
  const arrival = t('directions.arrival', {
    time: formatTime(useNow() + travel.minutes * MINUTE_MS),
  });
  const path = route ? decode(route.polyline).map(([lat, lng]) => ({ lat, lng })) : undefined;
  useSpoken(route ? `${duration}, ${distance}` : null);

  return (
    <>
      <View role="status" className="gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text size="display" weight="strong">
            {route ? duration : t('wait.estimate', { duration })}
          </Text>
          <Text weight="strong">{arrival}</Text>
        </View>
        <Text size="caption" tone="muted">
          {route ? distance : t('directions.straightLine', { distance })}
          {route?.allowanceMinutes
            ? ` · ${t('directions.allowance', { duration: formatDuration(route.allowanceMinutes) })}`
            : null}
        </Text>
      </View>
      <MapFrame
        destination={department}
        start={start}
        path={path}
        label={t('map.route', { name, address })}
      />
      {lack ? <Callout kind="info">{t(`directions.${lack}`)}</Callout> : null}
      {byCar && patientType === 'adult' && assessment?.level === 2 ? (
        <Callout>{t('directions.doNotDrive')}</Callout>
      ) : null}
      {route ? <RouteSteps steps={route.steps} /> : null}
    </>
  );
}
