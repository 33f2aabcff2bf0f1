import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

import { Busy } from './busy';
import { MessageView, type MessageViewProps } from './message-view';

/** Says that there is nothing only once the phone's storage has really been read. */
export function NothingStored(message: MessageViewProps) {
  const { ready, storageFailed } = useStored('device', (device) => device);
  if (!ready) return <Busy />;
  return storageFailed ? (
    <MessageView
      icon={TriangleAlert}
      title={t('common.unreadableTitle')}
      message={t('common.unreadableMessage')}
    />
  ) : (
    <MessageView {...message} />
  );
}
