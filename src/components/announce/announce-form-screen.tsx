import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';

import { NewCheckButton } from '@/components/common/new-check-button';
import { FormCheckbox } from '@/components/form/form-checkbox';
import { FormScreen } from '@/components/form/form-screen';
import { PersonFields } from '@/components/form/person-fields';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Text } from '@/components/ui/text';
import { type AnnounceSubject, useAnnounceForm } from '@/hooks/use-announce-form';
import { useVisit } from '@/hooks/use-visit';
import { t } from '@/lib/i18n';
import { type Outlook } from '@/lib/outlook';

import { JourneyFields } from './journey-fields';
import { NoteField } from './note-field';
import { SendButton } from './send-button';
import { SummaryCard } from './summary-card';

export function AnnounceFormScreen({
  travel,
  ...subject
}: AnnounceSubject & Pick<Outlook, 'travel'>) {
  const { department, summary } = subject;
  const { patientType } = useVisit();
  const { form, submit, refusal, offersProfile } = useAnnounceForm(subject);
  const wrongAge = form.formState.errors.birthDate?.message === 'birth_date_outside_band';
  return (
    <FormProvider {...form}>
      <FormScreen title={t('announce.title')}>
        <Heading>{t(`announce.heading.${patientType}`)}</Heading>
        <Text tone="muted">{t('announce.intro', { name: department.name })}</Text>
        <PersonFields
          forChild={patientType === 'child'}
          underBirthDate={wrongAge ? <NewCheckButton variant="outline" /> : null}
        />
        <JourneyFields travel={travel} />
        <NoteField />
        {summary ? <SummaryCard {...summary} /> : null}
        {offersProfile ? <FormCheckbox name="remember" label={t('announce.remember')} /> : null}
        <FormCheckbox name="consent" label={t('announce.consent', { name: department.name })} />
        <SendButton department={department} refusal={refusal} onPress={submit} />
        <Button
          variant="quiet"
          label={t('announce.privacy')}
          onPress={() => router.navigate('/privacy')}
        />
      </FormScreen>
    </FormProvider>
  );
}
