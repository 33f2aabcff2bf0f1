import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';

import { Busy } from '@/components/common/busy';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Text } from '@/components/ui/text';
import { usePosition } from '@/hooks/use-position';
import { t } from '@/lib/i18n';

import { SystemSettingsButton } from './system-settings-button';

export function LocationCard() {
  const { permission, request } = usePosition();
  const granted = permission === 'granted';
  return (
    <Card title={t('settings.location.title')}>
      {permission ? (
        <Fact
          icon={granted ? LocateFixed : LocateOff}
          size="body"
          tone={granted ? 'success' : 'ink'}
        >
          {t(`settings.location.${permission}`)}
        </Fact>
      ) : (
        <Busy />
      )}
      <Text size="caption" tone="muted">
        {t('settings.location.purpose')}
      </Text>
      {permission === 'undetermined' ? (
        <Button variant="outline" label={t('departments.locate')} onPress={request} />
      ) : (
        <SystemSettingsButton />
      )}
    </Card>
  );
}
