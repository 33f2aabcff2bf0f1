import { type LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTextScale } from '@/hooks/use-text-scale';
import { TYPE_SCALE } from '@/lib/type-scale';

import { Icon } from './icon';
import { Text, type TextProps } from './text';

interface FactProps extends TextProps {
  icon: LucideIcon;
}

/** A line of text behind its icon. */
export function Fact({ icon, tone = 'muted', size = 'caption', ...props }: FactProps) {
  const { lineHeight, maxScale } = TYPE_SCALE[size];
  const firstLineHeight = lineHeight * Math.min(useTextScale(), maxScale);
  return (
    <View className="max-w-full flex-row gap-2">
      <View className="justify-center" style={{ height: firstLineHeight }}>
        <Icon as={icon} tone={tone} size={size === 'caption' ? 17 : 20} />
      </View>
      <Text size={size} tone={tone} className="shrink" {...props} />
    </View>
  );
}
