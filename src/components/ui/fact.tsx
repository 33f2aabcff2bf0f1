import { type LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text, type TextProps } from './text';

interface FactProps extends TextProps {
  icon: LucideIcon;
}

/** A line of text behind its icon. */
export function Fact({ icon, tone = 'muted', size = 'caption', ...props }: FactProps) {
  return (
    <View className="max-w-full flex-row gap-2">
      <View className="pt-0.5">
        <Icon as={icon} tone={tone} size={size === 'caption' ? 17 : 20} />
      </View>
      <Text size={size} tone={tone} className="shrink" {...props} />
    </View>
  );
}
