import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import { useState } from 'react';

import { Callout } from '@/components/common/callout';
import { FirstAidCards } from '@/components/common/first-aid-cards';
import { HelpLines } from '@/components/common/help-lines';
import { LinkRow } from '@/components/common/link-row';
import { NewCheckButton } from '@/components/common/new-check-button';
import { RowList } from '@/components/common/row-list';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type Assessment } from '@/models/assessment';
import { guidanceFor } from '@/triage/guidance';

import { AdviceCard } from './advice-card';
import { KeepOrDiscard } from './keep-or-discard';
import { LevelBanner } from './level-banner';
import { ReminderOffer } from './reminder-offer';

interface AdviceResultProps {
  assessment: Assessment;
}

export function AdviceResult({ assessment }: AdviceResultProps) {
  const { id, level, patientType, createdAt } = assessment;
  const { advice, firstAid, helpLines } = guidanceFor(assessment);
  const [reopened] = useState(assessment.saved);

  const actions = (
    <>
      {level < 4 ? (
        <Button
          variant={level === 2 ? 'solid' : 'outline'}
          icon={Hospital}
          label={t(level === 2 ? 'result.go' : 'result.departments')}
          onPress={() =>
            router.navigate({
              pathname: '/departments',
              params: { patient: patientType, assessment: id },
            })
          }
        />
      ) : null}
      {reopened ? <NewCheckButton variant="outline" /> : <KeepOrDiscard {...assessment} />}
    </>
  );
  return (
    <Screen title={t('result.title')} hasLeadHeading step={id} actions={actions}>
      {reopened ? (
        <Callout kind="info">{t('result.dated', { date: formatDateTime(createdAt) })}</Callout>
      ) : null}
      <LevelBanner {...assessment} />
      <FirstAidCards firstAid={firstAid} />
      {helpLines.length > 0 ? <HelpLines title={t('result.helpLines')} lines={helpLines} /> : null}
      <AdviceCard level={level} advice={advice} />
      <RowList>
        <LinkRow
          icon={FileText}
          label={t('result.summary')}
          detail={t('result.summaryDetail')}
          onPress={() => router.navigate({ pathname: '/result/[id]/summary', params: { id } })}
        />
      </RowList>
      {!reopened && (level === 3 || level === 4) ? <ReminderOffer level={level} /> : null}
    </Screen>
  );
}
