import { type Department } from '@balise/contract/department';
import { type Address } from '@balise/contract/travel';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';

import { Busy } from '@/components/common/busy';
import { LeadHeading } from '@/components/common/lead-heading';
import { MapFrame } from '@/components/common/map-frame';
import { Button } from '@/components/ui/button';
import { Fact } from '@/components/ui/fact';
import { Text } from '@/components/ui/text';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

import { AddressSearch } from './address-search';

interface StartChooserProps {
  department: Department;
  onChoose: (start: Address | 'here') => void;
}

export function StartChooser({ department, onChoose }: StartChooserProps) {
  const { name, address } = department;
  const { permission, point, locating } = useStored('position', (position) => position);
  const awaited = permission === 'granted' && !point;
  return (
    <>
      <LeadHeading>{t('directions.askStart')}</LeadHeading>
      {awaited && locating ? <Busy label={t('departments.locating')} /> : null}
      {awaited && !locating ? <Text tone="muted">{t('directions.noPosition')}</Text> : null}
      <AddressSearch onChoose={onChoose} />
      {point ? (
        <Button
          variant="outline"
          icon={LocateFixed}
          label={t('departments.locate')}
          onPress={() => onChoose('here')}
        />
      ) : null}
      <MapFrame destination={department} label={t('map.pin', { name, address })} />
      <Fact selectable icon={MapPin} size="body" tone="ink">{`${name}, ${address}`}</Fact>
    </>
  );
}
