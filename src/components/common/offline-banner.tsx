import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSpoken } from '@/hooks/use-spoken';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

export function OfflineBanner() {
  const online = useStored('device', (device) => device.online);
  useSpoken(online ? null : t('frame.offline'));
  return online ? null : (
    <View
      role="status"
      className="mx-4 mb-1 flex-row items-center justify-center gap-2 rounded-lg bg-warning-soft py-1.5"
    >
      <Icon as={WifiOff} tone="warning" size={16} />
      <Text size="footnote" weight="strong" tone="warning">
        {t('frame.offline')}
      </Text>
    </View>
  );
}
