import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { t } from '@/lib/i18n';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel?: string;
  keepLabel?: string;
  onConfirm: () => void;
}

interface ConfirmDialogProps extends Confirmation {
  onClose: () => void;
}

/** Stands before anything is destroyed. The harmless button comes first and takes the focus. */
export function ConfirmDialog({
  confirmLabel = t('common.delete'),
  keepLabel = t('common.keep'),
  onConfirm,
  ...dialog
}: ConfirmDialogProps) {
  const confirm = () => {
    dialog.onClose();
    onConfirm();
  };
  return (
    <Dialog {...dialog}>
      <Button variant="outline" label={keepLabel} onPress={dialog.onClose} />
      <Button variant="emergency" label={confirmLabel} onPress={confirm} />
    </Dialog>
  );
}
