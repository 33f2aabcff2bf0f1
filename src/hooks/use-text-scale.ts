import { Platform, useWindowDimensions } from 'react-native';

import { TYPE_SCALE } from '@/lib/type-scale';

const BROWSER_TEXT_SIZE = 16;

/** How much the reader has enlarged text: 1 by default, 2 at most. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  const scale =
    Platform.OS === 'web'
      ? parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_TEXT_SIZE
      : fontScale;
  return Math.min(scale, TYPE_SCALE.body.maxScale);
}
