import { type LucideIcon } from 'lucide-react-native';

import { type ColorToken } from '@/lib/palette';

import { Icon } from './icon';
import { Pressable } from './pressable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  tone?: ColorToken;
  onPress: () => void;
}

export function IconButton({ icon, label, tone, onPress }: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-full"
    >
      <Icon as={icon} tone={tone} size={26} />
    </Pressable>
  );
}
