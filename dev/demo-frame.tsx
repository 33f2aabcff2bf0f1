import { type PropsWithChildren } from 'react';
import { Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/use-palette';

/** Adds a banner to every screen, so that demo data is not mistaken for live data. */
export function DemoFrame({ children }: PropsWithChildren) {
  const palette = usePalette();
  return (
    <View style={{ flex: 1, backgroundColor: palette.ground }}>
      <View
        role="complementary"
        style={{
          backgroundColor: palette['saturated-soft'],
          paddingTop: initialWindowMetrics?.insets.top,
        }}
      >
        <Text
          allowFontScaling={false}
          style={{
            color: palette.saturated,
            fontSize: 13,
            fontWeight: '600',
            lineHeight: 20,
            textAlign: 'center',
          }}
        >
          Données de démonstration
        </Text>
      </View>
      {children}
    </View>
  );
}
