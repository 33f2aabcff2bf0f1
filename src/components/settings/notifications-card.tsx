import { useState } from 'react';

import { Callout } from '@/components/common/callout';
import { Card } from '@/components/ui/card';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

import { SystemSettingsButton } from './system-settings-button';

export function NotificationsCard() {
  const { notificationsOn, setNotifications } = useStored('settings', (settings) => settings);
  const [refused, setRefused] = useState(false);
  const change = async (on: boolean) => {
    const accepted = await setNotifications(on);
    setRefused(on && !accepted);
  };
  return (
    <Card title={t('settings.notifications.title')}>
      <Switch label={t('settings.notifications.label')} on={notificationsOn} onChange={change} />
      <Text size="caption" tone="muted">
        {t('settings.notifications.purpose')}
      </Text>
      {refused ? (
        <>
          <Callout>{t('settings.notifications.refused')}</Callout>
          <SystemSettingsButton />
        </>
      ) : null}
    </Card>
  );
}
