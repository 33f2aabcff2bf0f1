import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { Button, type ButtonProps } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { openFromHome } from '@/lib/navigation';

export function NewCheckButton(props: Partial<Pick<ButtonProps, 'variant' | 'label'>>) {
  return (
    <Button
      icon={Stethoscope}
      label={t('result.again')}
      onPress={() => openFromHome('/check')}
      {...props}
    />
  );
}
