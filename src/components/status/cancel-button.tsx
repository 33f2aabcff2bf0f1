import { ConfirmButton } from '@/components/common/confirm-button';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

export function CancelButton() {
  const cancel = useStored('announcement', (state) => state.cancel);
  return (
    <ConfirmButton
      label={t('status.cancel')}
      confirmation={{
        title: t('status.cancelTitle'),
        message: t('status.cancelMessage'),
        confirmLabel: t('status.cancelConfirm'),
        onConfirm: cancel,
      }}
    />
  );
}
