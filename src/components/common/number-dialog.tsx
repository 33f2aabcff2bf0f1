import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { t } from '@/lib/i18n';

import { LargeCode } from './large-code';

export interface NumberToDial {
  number: string;
  by: 'call' | 'text';
}

interface NumberDialogProps extends NumberToDial {
  onClose: () => void;
}

export function NumberDialog({ number, by, onClose }: NumberDialogProps) {
  return (
    <Dialog
      title={t(by === 'call' ? 'call.title' : 'call.textTitle')}
      message={t(by === 'call' ? 'call.message' : 'call.textMessage')}
      onClose={onClose}
    >
      <LargeCode code={number} />
      <Button variant="outline" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
