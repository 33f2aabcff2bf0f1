import { type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/button';
import { t } from '@/lib/i18n';

import { MessageView } from './message-view';
import { Screen } from './screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen
      title={t('crash.title')}
      onBack={retry}
      actions={<Button label={t('common.retry')} onPress={retry} />}
    >
      <MessageView icon={TriangleAlert} title={t('crash.heading')} message={t('crash.message')} />
    </Screen>
  );
}
