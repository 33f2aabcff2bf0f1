import { View } from 'react-native';

import { Pressable } from './pressable';
import { Text } from './text';

interface SwitchProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the target: the platform's own switch is too small for a shaking thumb. */
export function Switch({ label, on, onChange }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="min-h-12 flex-row items-center gap-3 rounded-lg"
    >
      <Text className="flex-1">{label}</Text>
      <View
        className={`h-8 w-14 justify-center rounded-full px-1 ${on ? 'items-end bg-primary' : 'items-start bg-outline'}`}
      >
        <View className={`h-6 w-6 rounded-full ${on ? 'bg-on-primary' : 'bg-white'}`} />
      </View>
    </Pressable>
  );
}
