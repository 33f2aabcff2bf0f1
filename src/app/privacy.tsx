import { Screen } from '@/components/common/screen';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';

const TOPICS = ['phone', 'server', 'hospital', 'position', 'map'] as const;

export default function PrivacyRoute() {
  return (
    <Screen title={t('privacy.title')}>
      {TOPICS.map((topic) => (
        <Card key={topic} title={t(`privacy.${topic}.title`)}>
          <Text>{t(`privacy.${topic}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
