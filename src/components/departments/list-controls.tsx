import { PATIENT_TYPES } from '@balise/contract/age';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { Busy } from '@/components/common/busy';
import { TravelModePicker } from '@/components/common/travel-mode-picker';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { useStored } from '@/hooks/use-stored';
import { useVisit } from '@/hooks/use-visit';
import { t } from '@/lib/i18n';

/** What the order depends on: who is going, from where and how. */
export function ListControls() {
  const { assessment, patientType } = useVisit();
  const { permission, point, locating, request } = useStored('position', (position) => position);
  return (
    <>
      {assessment ? null : (
        <Segmented
          label={t('departments.patient')}
          options={PATIENT_TYPES.map((type) => ({ value: type, label: t(`departments.${type}`) }))}
          value={patientType}
          onChange={(patient) => router.setParams({ patient })}
        />
      )}
      {point ? <TravelModePicker /> : null}
      {locating && !point ? <Busy label={t('departments.locating')} /> : null}
      {permission === 'undetermined' ? (
        <Button
          variant="outline"
          icon={LocateFixed}
          label={t('departments.locate')}
          onPress={request}
        />
      ) : null}
      <Text size="caption" tone="muted">
        {t(point ? 'departments.sortedByTravel' : 'departments.sortedByWait')}
      </Text>
    </>
  );
}
