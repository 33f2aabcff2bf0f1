import Hospital from 'lucide-react-native/icons/hospital';

import { Button } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { openFromHome } from '@/lib/navigation';

export function WaitsButton() {
  return (
    <Button
      icon={Hospital}
      label={t('result.departments')}
      onPress={() => openFromHome('/departments')}
    />
  );
}
