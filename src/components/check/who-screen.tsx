import {
  type AgeBand,
  CHILD_AGE_BANDS,
  PATIENT_TYPES,
  type PatientType,
} from '@balise/contract/age';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { LeadHeading } from '@/components/common/lead-heading';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { useCheck } from '@/hooks/use-check';
import { t } from '@/lib/i18n';
import { AGE_LABELS } from '@/triage/summary';

export function WhoScreen() {
  const [ageBand, setCheck] = useCheck((check) => check.ageBand);
  const [patientType, setPatientType] = useState<PatientType>();

  const chooseAge = (chosen: AgeBand | undefined) => {
    // Another age gets other questions.
    if (chosen !== ageBand) setCheck({ ageBand: chosen, answers: [] });
  };
  const choosePatient = (chosen: PatientType) => {
    if (chosen !== patientType) chooseAge(chosen === 'adult' ? 'adult' : undefined);
    setPatientType(chosen);
  };

  return (
    <Screen
      title={t('who.title')}
      hasLeadHeading
      actions={
        <Button
          label={t('common.next')}
          disabled={!ageBand}
          onPress={() => router.navigate('/check/questions')}
        />
      }
    >
      <LeadHeading>{t('who.question')}</LeadHeading>
      <View role="radiogroup" aria-label={t('who.question')} className="gap-3">
        {PATIENT_TYPES.map((type) => (
          <Choice
            key={type}
            label={t(`who.${type}`)}
            detail={t(`who.${type}Detail`)}
            selected={patientType === type}
            onPress={() => choosePatient(type)}
          />
        ))}
      </View>
      {patientType === 'adult' ? <Text tone="muted">{t('who.relative')}</Text> : null}
      {patientType === 'child' ? (
        <Select
          label={t('who.age')}
          placeholder={t('who.agePlaceholder')}
          options={CHILD_AGE_BANDS.map((band) => ({ value: band, label: AGE_LABELS[band] }))}
          value={ageBand ?? null}
          onChange={(value) => chooseAge(CHILD_AGE_BANDS.find((band) => band === value))}
        />
      ) : null}
    </Screen>
  );
}
