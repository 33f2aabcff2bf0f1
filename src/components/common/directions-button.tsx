import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';

import { Button, type ButtonProps } from '@/components/ui/button';
import { t } from '@/lib/i18n';

interface DirectionsButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  params: { id: string; patient: string; assessment?: string };
}

export function DirectionsButton({ params, ...button }: DirectionsButtonProps) {
  return (
    <Button
      icon={Navigation}
      label={t('department.directions')}
      onPress={() => router.navigate({ pathname: '/departments/[id]/directions', params })}
      {...button}
    />
  );
}
