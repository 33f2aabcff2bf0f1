import { useState } from 'react';

import { Callout } from '@/components/common/callout';
import { ConfirmButton } from '@/components/common/confirm-button';
import { Button, ButtonRow } from '@/components/ui/button';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';
import { goHome } from '@/lib/navigation';
import { type Assessment } from '@/models/assessment';

export function KeepOrDiscard({ id, saved }: Pick<Assessment, 'id' | 'saved'>) {
  const { save, remove } = useStored('assessments', (state) => state);
  const [failed, setFailed] = useState(false);

  if (saved) {
    return (
      <>
        <Callout kind="success">{t('result.saved')}</Callout>
        <Button variant="quiet" label={t('common.home')} onPress={goHome} />
      </>
    );
  }
  const discard = () => {
    goHome();
    void remove(id);
  };
  return (
    <>
      {failed ? <Callout>{t('common.storageFailed')}</Callout> : null}
      <ButtonRow>
        <Button
          variant="outline"
          label={t('result.save')}
          onPress={async () => setFailed(!(await save(id)))}
          className="grow"
        />
        <ConfirmButton
          variant="outline"
          label={t('result.discard')}
          className="grow"
          confirmation={{
            title: t('result.discardTitle'),
            message: t('result.discardMessage'),
            confirmLabel: t('result.discardConfirm'),
            onConfirm: discard,
          }}
        />
      </ButtonRow>
    </>
  );
}
