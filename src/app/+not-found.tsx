import Compass from 'lucide-react-native/icons/compass';

import { MessageView } from '@/components/common/message-view';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { goHome } from '@/lib/navigation';

export default function UnknownLinkRoute() {
  return (
    <Screen
      title={t('notFound.title')}
      actions={<Button label={t('common.home')} onPress={goHome} />}
    >
      <MessageView icon={Compass} title={t('notFound.heading')} message={t('notFound.message')} />
    </Screen>
  );
}
