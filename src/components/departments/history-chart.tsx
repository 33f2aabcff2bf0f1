import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatDuration, formatTime } from '@/lib/format';
import { type HistorySlot } from '@/lib/history-slots';

const SCALE_STEP_MINUTES = 30;

interface HistoryChartProps {
  slots: HistorySlot[];
  longestWait: number;
  label: string;
}

function AxisLabels({ labels }: { labels: string[] }) {
  return labels.map((label, position) => (
    <Text key={position} size="footnote" tone="muted">
      {label}
    </Text>
  ));
}

export function HistoryChart({ slots, longestWait, label }: HistoryChartProps) {
  const top = Math.max(1, Math.ceil(longestWait / SCALE_STEP_MINUTES)) * SCALE_STEP_MINUTES;
  const ticks = [top, top / 2, 0];
  const times = [slots[0]?.start, slots[slots.length / 2]?.start, slots.at(-1)?.end].flatMap(
    (time) => (time ? [formatTime(time)] : [])
  );
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-2">
      <View className="h-32 items-end justify-between">
        <AxisLabels labels={ticks.map(formatDuration)} />
      </View>
      <View className="flex-1">
        <View className="h-32 flex-row items-end gap-1 py-2.5">
          <View className="absolute inset-0 justify-between py-2.5">
            {ticks.map((tick) => (
              <View key={tick} className="border-t border-border" />
            ))}
          </View>
          {slots.map(({ reading }, position) => (
            <View key={position} className="h-full flex-1 justify-end">
              {reading ? (
                <View
                  className="min-h-0.5 rounded-t-sm bg-primary"
                  style={{ height: `${(100 * reading.waitMinutes) / top}%` }}
                />
              ) : null}
            </View>
          ))}
        </View>
        <View className="flex-row justify-between">
          <AxisLabels labels={times} />
        </View>
      </View>
    </View>
  );
}
