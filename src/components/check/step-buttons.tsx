import { Button, ButtonRow } from '@/components/ui/button';
import { t } from '@/lib/i18n';

interface StepButtonsProps {
  canGoOn: boolean;
  onBack: () => void;
  onNext: () => void;
}

export function StepButtons({ canGoOn, onBack, onNext }: StepButtonsProps) {
  return (
    <ButtonRow>
      <Button variant="quiet" label={t('common.back')} onPress={onBack} className="grow" />
      <Button label={t('common.next')} disabled={!canGoOn} onPress={onNext} className="grow" />
    </ButtonRow>
  );
}
