import House from 'lucide-react-native/icons/house';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const LEVEL_LOOKS = {
  1: { icon: Siren, ground: 'bg-emergency', tone: 'white' },
  2: { icon: TriangleAlert, ground: 'bg-urgent', tone: 'white' },
  3: { icon: Stethoscope, ground: 'bg-soon', tone: 'night' },
  4: { icon: House, ground: 'bg-calm', tone: 'white' },
} as const;
