import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { Callout } from '@/components/common/callout';
import { ConfirmButton } from '@/components/common/confirm-button';
import { CancelPendingCallout } from '@/components/status/cancel-pending-callout';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useApp } from '@/hooks/use-app';
import { t } from '@/lib/i18n';

export function DataCard() {
  const { stores } = useApp();
  const queries = useQueryClient();
  const [erased, setErased] = useState<boolean>();
  const deleteAll = async () => {
    // Routes and address searches say where the patient was.
    queries.clear();
    setErased(await stores.deleteAll());
  };
  return (
    <Card title={t('settings.data.title')}>
      <Button
        variant="outline"
        icon={ShieldCheck}
        label={t('announce.privacy')}
        onPress={() => router.navigate('/privacy')}
      />
      {erased === true ? <Callout kind="success">{t('settings.data.deleted')}</Callout> : null}
      {erased === false ? <Callout>{t('settings.data.failed')}</Callout> : null}
      <CancelPendingCallout />
      <ConfirmButton
        label={t('settings.data.delete')}
        confirmation={{
          title: t('settings.data.deleteTitle'),
          message: t('settings.data.deleteMessage'),
          confirmLabel: t('settings.data.deleteConfirm'),
          onConfirm: deleteAll,
        }}
      />
    </Card>
  );
}
