import { TRAVEL_MODES, type TravelMode } from '@balise/contract/travel';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import TramFront from 'lucide-react-native/icons/tram-front';

import { Segmented } from '@/components/ui/segmented';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

export const TRAVEL_ICONS = { car: Car, transit: TramFront, walk: Footprints };

const optionFor = (mode: TravelMode) => ({
  value: mode,
  label: t(`travel.mode.${mode}`),
  icon: TRAVEL_ICONS[mode],
});

/** One choice holds for the list, the directions and the notice. */
export function TravelModePicker() {
  const { travelMode, setTravelMode } = useStored('settings', (settings) => settings);
  return (
    <Segmented
      label={t('travel.label')}
      options={TRAVEL_MODES.map(optionFor)}
      value={travelMode}
      onChange={setTravelMode}
    />
  );
}
