import { type PatientType } from '@balise/contract/age';

import { BulletList } from '@/components/common/bullet-list';
import { CallAmbulanceButton } from '@/components/common/call-ambulance-button';
import { LeadHeading } from '@/components/common/lead-heading';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { lifeThreats } from '@/triage/guidance';

interface LifeThreatsScreenProps {
  patientType: PatientType;
  onNone: () => void;
}

export function LifeThreatsScreen({ patientType, onNone }: LifeThreatsScreenProps) {
  return (
    <Screen title={t('announce.title')} hasLeadHeading step="life-threats">
      <LeadHeading>{t('announce.threats.heading')}</LeadHeading>
      <Text tone="muted">{t('announce.threats.hint')}</Text>
      <Card>
        <BulletList items={lifeThreats(patientType)} />
      </Card>
      <CallAmbulanceButton label={t('announce.threats.call')} />
      <Button large variant="outline" label={t('question.none')} onPress={onNone} />
    </Screen>
  );
}
