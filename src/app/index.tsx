import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { Screen } from '@/components/common/screen';
import { AnnouncementShortcut } from '@/components/home/announcement-shortcut';
import { HomeHeader } from '@/components/home/home-header';
import { HomeLinks } from '@/components/home/home-links';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';

export default function HomeRoute() {
  return (
    <Screen title={<HomeHeader />}>
      <AnnouncementShortcut />
      <Card>
        <Heading>{t('home.question')}</Heading>
        <Text tone="muted" className="-mt-1">
          {t('home.intro')}
        </Text>
        <Button
          icon={Stethoscope}
          label={t('home.start')}
          onPress={() => router.navigate('/check')}
        />
      </Card>
      <HomeLinks />
    </Screen>
  );
}
