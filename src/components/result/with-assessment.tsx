import { useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactNode } from 'react';

import { NewCheckButton } from '@/components/common/new-check-button';
import { NothingStored } from '@/components/common/nothing-stored';
import { Screen } from '@/components/common/screen';
import { useAssessment } from '@/hooks/use-assessment';
import { t } from '@/lib/i18n';
import { type Assessment } from '@/models/assessment';

interface WithAssessmentProps {
  children: (assessment: Assessment) => ReactNode;
}

/** Finds the assessment that the route names, or says that it is gone. */
export function WithAssessment({ children }: WithAssessmentProps) {
  const assessment = useAssessment(useLocalSearchParams<{ id: string }>().id);
  if (assessment) return children(assessment);
  return (
    <Screen title={t('result.title')} actions={<NewCheckButton />}>
      <NothingStored
        icon={ClipboardList}
        title={t('result.missingTitle')}
        message={t('result.missingMessage')}
      />
    </Screen>
  );
}
