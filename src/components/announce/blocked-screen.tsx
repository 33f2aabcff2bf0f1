import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';

import { Callout } from '@/components/common/callout';
import { MessageView } from '@/components/common/message-view';
import { Screen } from '@/components/common/screen';
import { CancelButton } from '@/components/status/cancel-button';
import { Button } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { type Announcement } from '@/models/announcement';

export function BlockedScreen({ department }: Pick<Announcement, 'department'>) {
  const actions = (
    <>
      <Button label={t('announce.blocked.view')} onPress={() => router.navigate('/announcement')} />
      <CancelButton />
    </>
  );
  return (
    <Screen title={t('announce.title')} actions={actions}>
      <MessageView
        icon={Megaphone}
        title={t('announce.blocked.title')}
        message={t('announce.blocked.message', { name: department.name })}
      />
      <Callout kind="info">{t('announce.blocked.comeAnyway')}</Callout>
    </Screen>
  );
}
