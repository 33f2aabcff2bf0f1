import Check from 'lucide-react-native/icons/check';
import { type Ref, useId } from 'react';
import { View } from 'react-native';

import { FieldError } from './field-error';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface CheckboxProps {
  ref?: Ref<View>;
  label: string;
  checked: boolean;
  error?: string;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ ref, label, checked, error, onChange }: CheckboxProps) {
  const errorId = useId();
  return (
    <View className="gap-1">
      <Pressable
        ref={ref}
        role="checkbox"
        aria-checked={checked}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        accessibilityHint={error}
        onPress={() => onChange(!checked)}
        className="min-h-12 flex-row gap-3 rounded-lg py-2.5"
      >
        <View
          className={`h-7 w-7 items-center justify-center rounded-lg border-2 ${checked ? 'border-primary bg-primary' : 'border-outline bg-card'}`}
        >
          {checked ? <Icon as={Check} tone="on-primary" /> : null}
        </View>
        <Text className="flex-1">{label}</Text>
      </Pressable>
      {error ? <FieldError id={errorId} message={error} /> : null}
    </View>
  );
}
