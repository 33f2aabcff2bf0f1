import { usePalette } from '@/hooks/use-palette';
import { PALETTES } from '@/lib/palette';

const TERRAIN = {
  light: { land: '#f1f5f9', water: '#bae6fd' },
  dark: { land: '#111c31', water: '#0b3350' },
};

export function useMapColors() {
  const palette = usePalette();
  const scheme = palette === PALETTES.dark ? 'dark' : 'light';
  return { ...palette, ...TERRAIN[scheme], scheme } as const;
}
