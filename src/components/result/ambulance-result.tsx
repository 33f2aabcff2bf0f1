import { CallAmbulanceButton } from '@/components/common/call-ambulance-button';
import { DispatcherCard } from '@/components/common/dispatcher-card';
import { FirstAidCards } from '@/components/common/first-aid-cards';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { type Assessment } from '@/models/assessment';
import { guidanceFor } from '@/triage/guidance';

import { AdviceCard } from './advice-card';
import { LevelBanner } from './level-banner';

interface AmbulanceResultProps {
  assessment: Assessment;
}

/** Level 1 has one action, the call. Everything else here is plain text. */
export function AmbulanceResult({ assessment }: AmbulanceResultProps) {
  const { advice, firstAid } = guidanceFor(assessment);
  const call = (
    <>
      <CallAmbulanceButton label={t('result.call')} />
      <Text size="footnote" weight="strong" className="text-center">
        {t('result.france')}
      </Text>
    </>
  );
  return (
    <Screen title={t('result.title')} hasLeadHeading step={assessment.id} ownCall={call}>
      <LevelBanner {...assessment} />
      <FirstAidCards firstAid={firstAid} />
      <DispatcherCard />
      <AdviceCard level={1} advice={advice} />
    </Screen>
  );
}
