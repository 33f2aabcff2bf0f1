import { useColorScheme } from 'react-native';

import { PALETTES } from '@/lib/palette';

/** For what takes a colour as a value and not as a class, such as an icon or a map. */
export function usePalette() {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
