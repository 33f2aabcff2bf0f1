import { type TextStyle, View } from 'react-native';

import { Text, type Tone } from '@/components/ui/text';

const MARKER_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface BulletListProps {
  items: string[];
  numbered?: boolean;
  tone?: Tone;
}

export function BulletList({ items, numbered = false, tone }: BulletListProps) {
  return (
    <View role="list" className="gap-1.5">
      {items.map((item, position) => (
        <View key={position} role="listitem" className="flex-row gap-2">
          <Text aria-hidden weight="strong" tone={tone} style={MARKER_STYLE}>
            {numbered ? `${position + 1}.` : '•'}
          </Text>
          <Text tone={tone} className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}
