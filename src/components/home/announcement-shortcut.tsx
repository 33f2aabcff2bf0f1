import { isFinal } from '@balise/contract/announcement-state';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { View } from 'react-native';

import { LinkRow } from '@/components/common/link-row';
import { CancelPendingCallout } from '@/components/status/cancel-pending-callout';
import { useStored } from '@/hooks/use-stored';
import { stageOf } from '@/lib/announcement-stage';
import { t } from '@/lib/i18n';

export function AnnouncementShortcut() {
  const current = useStored('announcement', (state) => state.current);
  if (!current || isFinal(current.state)) return <CancelPendingCallout />;
  return (
    <View className="rounded-xl border-2 border-primary bg-card px-4">
      <LinkRow
        icon={Megaphone}
        label={t('status.title')}
        detail={`${t(`status.heading.${stageOf(current)}`)}\n${current.department.name}`}
        onPress={() => router.navigate('/announcement')}
      />
    </View>
  );
}
