import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spellOut } from '@/lib/format';

interface LargeCodeProps {
  code: string;
}

/** A number or a code to read at arm's length, spoken one character at a time. */
export function LargeCode({ code }: LargeCodeProps) {
  return (
    <View accessible role="group" aria-label={spellOut(code)}>
      <Text
        selectable
        size="code"
        weight="heavy"
        tone="primary"
        className="text-center tracking-[2px]"
      >
        {code}
      </Text>
    </View>
  );
}
