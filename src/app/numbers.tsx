import { DispatcherCard } from '@/components/common/dispatcher-card';
import { HelpLines } from '@/components/common/help-lines';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';

export default function NumbersRoute() {
  return (
    <Screen title={t('numbers.title')}>
      <HelpLines
        title={t('numbers.emergency')}
        lines={['ambulance', 'european', 'police', 'fire']}
      />
      <HelpLines title={t('numbers.advice')} lines={['poison', 'onCall']} />
      <HelpLines title={t('numbers.distress')} lines={['distress', 'youth', 'psychiatry']} />
      <HelpLines title={t('numbers.france')} lines={['samu', 'european']} />
      <HelpLines title={t('numbers.deaf')} lines={['deafFrance']} />
      <Text size="caption" tone="muted">
        {t('numbers.deafSwitzerland')}
      </Text>
      <DispatcherCard />
    </Screen>
  );
}
