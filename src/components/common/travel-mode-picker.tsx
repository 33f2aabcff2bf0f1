import { TRAVEL_MODES } from '@balise/contract/travel';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import TramFront from 'lucide-react-native/icons/tram-front';
import { useWindowDimensions } from 'react-native';

import { Segmented } from '@/components/ui/segmented';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

export const TRAVEL_ICONS = { car: Car, transit: TramFront, walk: Footprints };

// In a narrower window, the three options fit on one row only without their icons.
const MIN_WIDTH_FOR_ICONS = 360;

/** One choice holds for the list, the directions and the notice. */
export function TravelModePicker() {
  const { travelMode, setTravelMode } = useStored('settings', (settings) => settings);
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const options = TRAVEL_MODES.map((mode) => ({
    value: mode,
    label: t(`travel.mode.${mode}`),
    icon: showsIcons ? TRAVEL_ICONS[mode] : undefined,
  }));
  return (
    <Segmented
      label={t('travel.label')}
      options={options}
      value={travelMode}
      onChange={setTravelMode}
    />
  );
}
