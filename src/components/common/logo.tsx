import { MARK } from '@assets/mark';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { PALETTES } from '@/lib/palette';

interface LogoProps {
  size: number;
}

/** The app's icon, the same in both themes. Decorative: the name stands beside it. */
export function Logo({ size }: LogoProps) {
  const { primary, white } = PALETTES.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={MARK.tileRadius} fill={primary} />
        <G transform="translate(5 5) scale(0.9)">
          <Path d={MARK.beacon} fill={white} />
          <Path
            d={MARK.signal}
            fill="none"
            stroke={white}
            strokeWidth={MARK.signalWidth}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
