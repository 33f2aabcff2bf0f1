import Hourglass from 'lucide-react-native/icons/hourglass';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { t } from '@/lib/i18n';

interface BusyProps {
  label?: string;
}

export function Busy({ label = t('common.loading') }: BusyProps) {
  const { primary } = usePalette();
  const still = useReducedMotion();
  return (
    <View role="status" className="flex-row items-center justify-center gap-2.5 py-2">
      {still ? (
        <Icon as={Hourglass} tone="primary" />
      ) : (
        <ActivityIndicator aria-hidden color={primary} />
      )}
      <Text size="caption" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}
