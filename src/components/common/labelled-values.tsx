import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface LabelledValuesProps {
  /** A row without a value is left out. */
  rows: { label: string; value: string | undefined }[];
  large?: boolean;
}

export function LabelledValues({ rows, large = false }: LabelledValuesProps) {
  return rows
    .filter(({ value }) => value)
    .map(({ label, value }) => (
      <View key={label} accessible>
        <Text size={large ? 'body' : 'caption'} tone="muted">
          {label}
        </Text>
        <Text size={large ? 'title' : 'body'} weight={large ? 'strong' : 'regular'}>
          {value}
        </Text>
      </View>
    ));
}
