import { type PropsWithChildren, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { ConfirmDialog } from '@/components/common/confirm-dialog';
import { Screen } from '@/components/common/screen';
import { t } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

import { FormScroller } from './form-scroller';

interface FormScreenProps extends PropsWithChildren {
  title: string;
}

/** Keeps the focused field above the keyboard, and asks before typed text is lost. */
export function FormScreen({ title, children }: FormScreenProps) {
  const { isDirty } = useFormState();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen
      title={title}
      scroller={FormScroller}
      onBack={isDirty ? () => setLeaving(true) : goBack}
    >
      {children}
      {leaving ? (
        <ConfirmDialog
          title={t('leave.title')}
          message={t('leave.message')}
          keepLabel={t('leave.stay')}
          confirmLabel={t('leave.confirm')}
          onConfirm={goBack}
          onClose={() => setLeaving(false)}
        />
      ) : null}
    </Screen>
  );
}
