import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Callout } from '@/components/common/callout';
import { FormScreen } from '@/components/form/form-screen';
import { PersonFields } from '@/components/form/person-fields';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { personFormSchema, personFormValues } from '@/lib/person-form';

export function ProfileForm() {
  const { profile, save } = useStored('profile', (state) => state);
  const [failed, setFailed] = useState(false);
  const form = useForm({
    resolver: zodResolver(personFormSchema(useNow())),
    values: personFormValues({ ...profile }),
  });
  const submit = form.handleSubmit(async (person) => {
    if (await save(person)) goBack();
    else setFailed(true);
  });
  return (
    <FormProvider {...form}>
      <FormScreen title={t('settings.profile.title')}>
        <Text tone="muted">{t('settings.profile.intro')}</Text>
        <PersonFields />
        {failed ? <Callout>{t('common.storageFailed')}</Callout> : null}
        <Button label={t('settings.profile.save')} onPress={submit} className="mt-auto" />
      </FormScreen>
    </FormProvider>
  );
}
