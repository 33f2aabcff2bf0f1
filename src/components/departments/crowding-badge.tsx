import { type CrowdingLevel } from '@balise/contract/occupancy';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';

const LOOKS = {
  low: { tone: 'success', ground: 'bg-success-soft', bar: 'bg-success' },
  moderate: { tone: 'warning', ground: 'bg-warning-soft', bar: 'bg-warning' },
  high: { tone: 'caution', ground: 'bg-caution-soft', bar: 'bg-caution' },
  saturated: { tone: 'saturated', ground: 'bg-saturated-soft', bar: 'bg-saturated' },
  stale: { tone: 'muted', ground: 'bg-ground', bar: 'bg-muted' },
} as const;
const FULL_BARS = { low: 1, moderate: 2, high: 3, saturated: 4 };

interface CrowdingBadgeProps {
  level: CrowdingLevel;
  stale: boolean;
}

export function CrowdingBadge({ level, stale }: CrowdingBadgeProps) {
  const { tone, ground, bar } = LOOKS[stale ? 'stale' : level];
  const label = t(`wait.level.${level}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('wait.crowding', { level: label })}
      className={`flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${ground}`}
    >
      <View className="flex-row items-end gap-0.5">
        {Object.values(FULL_BARS).map((rank) => (
          <View
            key={rank}
            className={`w-[3px] rounded-full ${bar}`}
            style={{ height: 2 + 3 * rank, opacity: rank <= FULL_BARS[level] ? 1 : 0.25 }}
          />
        ))}
      </View>
      <Text size="caption" weight="strong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
