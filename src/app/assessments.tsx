import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { AssessmentList } from '@/components/assessments/assessment-list';
import { NewCheckButton } from '@/components/common/new-check-button';
import { NothingStored } from '@/components/common/nothing-stored';
import { Screen } from '@/components/common/screen';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

export default function AssessmentsRoute() {
  const empty = useStored('assessments', ({ saved }) => saved.length === 0);
  return empty ? (
    <Screen title={t('assessments.title')} actions={<NewCheckButton label={t('home.start')} />}>
      <NothingStored
        icon={ClipboardList}
        title={t('assessments.emptyTitle')}
        message={t('assessments.emptyMessage')}
      />
    </Screen>
  ) : (
    <Screen title={t('assessments.title')} list={<AssessmentList />} />
  );
}
