import { useLocalSearchParams } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import { type ComponentType } from 'react';

import { Busy } from '@/components/common/busy';
import { MessageView } from '@/components/common/message-view';
import { Screen } from '@/components/common/screen';
import { WaitsButton } from '@/components/common/waits-button';
import { useOutlooks } from '@/hooks/use-outlooks';
import { t } from '@/lib/i18n';
import { type Outlook } from '@/lib/outlook';

import { BelowLevelOne } from './below-level-one';

interface WithDepartmentProps {
  screen: ComponentType<Outlook>;
}

/** Finds the department that the route names, or says that there is none. */
export function WithDepartment({ screen: DepartmentScreen }: WithDepartmentProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { outlooks, loadingFirst } = useOutlooks();
  const outlook = outlooks.find(({ department }) => department.id === id);
  return outlook ? (
    <BelowLevelOne>
      <DepartmentScreen {...outlook} />
    </BelowLevelOne>
  ) : (
    <Screen title={t('department.title')} actions={<WaitsButton />}>
      {loadingFirst ? (
        <Busy />
      ) : (
        <MessageView
          icon={Hospital}
          title={t('department.missingTitle')}
          message={t('department.missingMessage')}
        />
      )}
    </Screen>
  );
}
