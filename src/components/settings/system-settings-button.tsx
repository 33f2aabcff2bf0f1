import { Button } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { t } from '@/lib/i18n';

export function SystemSettingsButton() {
  const { linking } = useApp().services;
  return <Button variant="outline" label={t('settings.system')} onPress={linking.openSettings} />;
}
