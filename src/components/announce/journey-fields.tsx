import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { SectionHeading } from '@/components/common/section-heading';
import { TravelModePicker } from '@/components/common/travel-mode-picker';
import { FormTextField } from '@/components/form/form-text-field';
import { useStored } from '@/hooks/use-stored';
import { type AnnounceForm } from '@/lib/announce-form';
import { t } from '@/lib/i18n';
import { type Outlook } from '@/lib/outlook';

export function JourneyFields({ travel }: Pick<Outlook, 'travel'>) {
  const carried = useLocalSearchParams<{ mode?: string; eta?: string }>();
  const mode = useStored('settings', (settings) => settings.travelMode);
  const suggested = String((carried.mode === mode ? carried.eta : travel?.minutes) ?? '');
  const { resetField } = useFormContext<AnnounceForm>();
  const edited = useFormState<AnnounceForm>({ name: 'eta' }).dirtyFields.eta;
  // The suggestion follows the travel mode, until the patient types a time of their own.
  useEffect(() => {
    if (!edited) resetField('eta', { defaultValue: suggested });
  }, [edited, resetField, suggested]);

  return (
    <>
      <SectionHeading>{t('announce.journey')}</SectionHeading>
      <TravelModePicker />
      <FormTextField
        name="eta"
        label={t('announce.eta')}
        hint={t('announce.etaHint')}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}
