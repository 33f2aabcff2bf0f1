import { View } from 'react-native';

import { useTextScale } from '@/hooks/use-text-scale';

import { Pressable } from './pressable';
import { Text } from './text';
import { variants } from './variants';

// Above this text scale, long words need the width of the radio indicator.
const MAX_TEXT_SCALE_WITH_INDICATOR = 1.7;

const choiceClasses = variants({
  base: 'min-h-16 flex-row items-center gap-3 rounded-xl border px-3 py-2.5',
  variants: {
    selected: { true: 'border-primary bg-primary-soft', false: 'border-outline bg-card' },
  },
});

interface ChoiceProps {
  label: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
}

export function Choice({ label, detail, selected, onPress }: ChoiceProps) {
  const showsIndicator = useTextScale() <= MAX_TEXT_SCALE_WITH_INDICATOR || selected;
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={choiceClasses({ selected })}
    >
      {showsIndicator ? (
        <View
          className={`h-6 w-6 rounded-full ${selected ? 'border-[7px] border-primary' : 'border-2 border-outline'}`}
        />
      ) : null}
      <View className="flex-1">
        <Text weight={detail ? 'strong' : 'regular'}>{label}</Text>
        {detail ? (
          <Text size="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
