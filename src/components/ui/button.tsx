import { type LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';
import { variants } from './variants';

const TONES = {
  solid: 'on-primary',
  outline: 'primary',
  quiet: 'primary',
  emergency: 'white',
  destructive: 'danger',
  disabled: 'muted',
} as const;

const buttonClasses = variants({
  base: 'max-w-full flex-row items-center justify-center gap-2.5 rounded-xl border px-3 py-2',
  variants: {
    look: {
      solid: 'border-primary bg-primary',
      outline: 'border-outline bg-card',
      quiet: 'border-transparent',
      emergency: 'border-emergency bg-emergency',
      destructive: 'border-transparent',
      disabled: 'border-border bg-border',
    },
    large: { true: 'min-h-16', false: 'min-h-[52px]' },
  },
});

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: Exclude<keyof typeof TONES, 'disabled'>;
  large?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'solid',
  large = false,
  className,
  ...props
}: ButtonProps) {
  const look = props.disabled ? 'disabled' : variant;
  return (
    <Pressable className={buttonClasses({ look, large, class: className })} {...props}>
      {icon ? <Icon as={icon} tone={TONES[look]} size={large ? 24 : 20} /> : null}
      <Text
        size={large ? 'lead' : 'body'}
        weight="strong"
        tone={TONES[look]}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Side by side while their labels fit. Give each button the class `grow`. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
