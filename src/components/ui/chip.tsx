import { type LucideIcon } from 'lucide-react-native';

import { Icon } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';
import { variants } from './variants';

const chipClasses = variants({
  base: 'max-w-full flex-row items-center justify-center gap-1.5 rounded-xl border px-2 py-2',
  variants: {
    selected: { true: 'border-primary bg-primary', false: 'border-outline bg-card' },
    large: { true: 'min-h-16', false: 'min-h-12' },
  },
});

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  selected: boolean;
  large?: boolean;
}

/** A short answer among several, filled once chosen. */
export function Chip({ label, icon, selected, large = false, className, ...props }: ChipProps) {
  const tone = selected ? 'on-primary' : 'primary';
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      className={chipClasses({ selected, large, class: className })}
      {...props}
    >
      {icon ? <Icon as={icon} tone={tone} size={18} /> : null}
      <Text
        size={large ? 'lead' : 'caption'}
        weight="strong"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
