import { type LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { type ColorToken } from '@/lib/palette';

interface IconProps {
  as: LucideIcon;
  tone?: ColorToken;
  size?: number;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function Icon({ as: Drawing, tone = 'ink', size = 20 }: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing color={palette[tone]} size={size} />
    </View>
  );
}
