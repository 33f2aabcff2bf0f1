import Constants from 'expo-constants';

import { Screen } from '@/components/common/screen';
import { DataCard } from '@/components/settings/data-card';
import { LocationCard } from '@/components/settings/location-card';
import { NotificationsCard } from '@/components/settings/notifications-card';
import { ProfileCard } from '@/components/settings/profile-card';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';

export default function SettingsRoute() {
  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      <LocationCard />
      <NotificationsCard />
      <DataCard />
      <Text size="caption" tone="muted" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
