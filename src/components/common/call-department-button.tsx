import { readPhone } from '@balise/contract/person';
import Phone from 'lucide-react-native/icons/phone';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { t } from '@/lib/i18n';

interface CallDepartmentButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  phone: string;
}

export function CallDepartmentButton({ phone, ...button }: CallDepartmentButtonProps) {
  const { dial } = useApp();
  return (
    <Button
      variant="outline"
      icon={Phone}
      label={t('call.department')}
      onPress={() => dial(readPhone(phone)?.spaced ?? phone)}
      {...button}
    />
  );
}
