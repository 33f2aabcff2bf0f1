import { isActive } from '@balise/contract/announcement-state';
import { HOUR_MS } from '@balise/contract/geneva-time';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Busy } from '@/components/common/busy';
import { Screen } from '@/components/common/screen';
import { useStored } from '@/hooks/use-stored';
import { useVisit } from '@/hooks/use-visit';
import { t } from '@/lib/i18n';
import { type Outlook } from '@/lib/outlook';
import { summarize } from '@/triage/summary';

import { AnnounceFormScreen } from './announce-form-screen';
import { BlockedScreen } from './blocked-screen';
import { LifeThreatsScreen } from './life-threats-screen';

// Past this an assessment no longer describes the patient, nor rules out a threat to life.
const ASSESSMENT_HOLDS_MS = 3 * HOUR_MS;

export function AnnounceScreen({ department, travel }: Outlook) {
  const { assessment, patientType } = useVisit();
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  const ready = useStored('device', (device) => device.ready);
  const current = useStored('announcement', (state) => state.current);
  const [openedAt] = useState(useStored('clock', (clock) => clock.now));
  const [earlier] = useState(current && current.id === edit ? current.patient : null);
  const [threatsRuledOut, setThreatsRuledOut] = useState(false);

  const latest = earlier?.summary ?? (assessment && summarize(assessment));
  const summary =
    latest && openedAt - Date.parse(latest.assessedAt) < ASSESSMENT_HOLDS_MS ? latest : undefined;

  if (!ready) {
    return (
      <Screen title={t('announce.title')}>
        <Busy />
      </Screen>
    );
  }
  const sentFromHere = current?.state === 'sending' && Date.parse(current.createdAt) >= openedAt;
  if (current && isActive(current.state) && !sentFromHere)
    return <BlockedScreen department={current.department} />;
  if (!summary && !threatsRuledOut)
    return <LifeThreatsScreen patientType={patientType} onNone={() => setThreatsRuledOut(true)} />;
  return (
    <AnnounceFormScreen
      department={department}
      travel={travel}
      summary={summary}
      earlier={earlier}
    />
  );
}
