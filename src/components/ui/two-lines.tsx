import { View } from 'react-native';

import { useTextScale } from '@/hooks/use-text-scale';

import { Text } from './text';

const LONG_WORD_WIDTH = 104;

interface TwoLinesProps {
  label: string;
  detail?: string;
}

/** Fills a row. Where the row may wrap, it takes a line of its own sooner than break a word. */
export function TwoLines({ label, detail }: TwoLinesProps) {
  return (
    <View className="shrink grow" style={{ flexBasis: LONG_WORD_WIDTH * useTextScale() }}>
      <Text weight="strong">{label}</Text>
      {detail ? (
        <Text size="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
