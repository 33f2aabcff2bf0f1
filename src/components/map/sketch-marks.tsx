import { Circle, G, Path, Text } from 'react-native-svg';

import { LABEL_SIZE } from './labels';
import { type Pixel } from './projection';
import { useMapColors } from './use-map-colors';

interface CaptionProps extends Pixel {
  name: string;
  anchor?: 'start' | 'middle' | 'end';
  strong?: boolean;
}

interface ScaleProps extends Pixel {
  width: number;
  label: string;
}

const moveTo = ({ x, y }: Pixel) => `translate(${x} ${y})`;

export function Caption({ name, x, y, anchor = 'middle', strong = false }: CaptionProps) {
  const { ink, muted, land } = useMapColors();
  const type = {
    x,
    y: y + LABEL_SIZE / 3,
    textAnchor: anchor,
    fontSize: LABEL_SIZE,
    fontFamily: strong ? 'Inter-SemiBold' : 'Inter-Regular',
  };
  return (
    <>
      {strong ? (
        <Text {...type} fill={land} stroke={land} strokeWidth={5} strokeLinejoin="round">
          {name}
        </Text>
      ) : null}
      <Text {...type} fill={strong ? ink : muted}>
        {name}
      </Text>
    </>
  );
}

/** Its tip is on the point. */
export function Pin(at: Pixel) {
  const { primary, card } = useMapColors();
  return (
    <G transform={moveTo(at)}>
      <Path
        d="M0 1C-4-6-13-13-13-23a13 13 0 0 1 26 0C13-13 4-6 0 1z"
        fill={primary}
        stroke={card}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-23} r={5} fill={card} />
    </G>
  );
}

export function StartDot({ x, y }: Pixel) {
  const { ink, card } = useMapColors();
  return <Circle cx={x} cy={y} r={6} fill={card} stroke={ink} strokeWidth={4} />;
}

export function North(at: Pixel) {
  const { muted } = useMapColors();
  return (
    <G transform={moveTo(at)}>
      <Path d="M0-15l6 14l-6-3l-6 3z" fill={muted} />
      <Caption name="N" x={0} y={8} />
    </G>
  );
}

export function Scale({ width, label, ...at }: ScaleProps) {
  const { muted } = useMapColors();
  return (
    <G transform={moveTo(at)}>
      <Path d={`M0-2v5h${width}v-5`} fill="none" stroke={muted} strokeWidth={1.5} />
      <Caption name={label} x={width + 6} y={0} anchor="start" />
    </G>
  );
}
