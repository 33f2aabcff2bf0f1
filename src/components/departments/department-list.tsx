import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { Busy } from '@/components/common/busy';
import { Callout } from '@/components/common/callout';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useOutlooks } from '@/hooks/use-outlooks';
import { useStored } from '@/hooks/use-stored';
import { useVisit } from '@/hooks/use-visit';
import { t } from '@/lib/i18n';

import { DepartmentGroups } from './department-groups';
import { ListControls } from './list-controls';

export function DepartmentList() {
  const { patientType } = useVisit();
  const { outlooks, loadingFirst, failed, refresh } = useOutlooks();
  const online = useStored('device', (device) => device.online);
  const [refreshing, setRefreshing] = useState(false);
  const refreshNow = async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };

  return (
    <Screen
      title={t(`departments.title.${patientType}`)}
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refreshNow} />}
      actions={
        <Button
          variant="outline"
          icon={RefreshCw}
          label={t(refreshing ? 'departments.refreshing' : 'departments.refresh')}
          onPress={refreshNow}
        />
      }
    >
      <ListControls />
      {failed || !online ? (
        <Callout>{t(online ? 'departments.unreachable' : 'departments.offline')}</Callout>
      ) : null}
      {loadingFirst ? <Busy /> : null}
      <DepartmentGroups outlooks={outlooks} />
    </Screen>
  );
}
