import { type Department } from '@balise/contract/department';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';

import { Callout } from '@/components/common/callout';
import { Button } from '@/components/ui/button';
import { useAnnounceObstacle } from '@/hooks/use-announce-obstacle';
import { useStored } from '@/hooks/use-stored';
import { useVisit } from '@/hooks/use-visit';
import { t } from '@/lib/i18n';

interface AnnounceButtonProps {
  department: Department;
  etaMinutes: number | undefined;
}

export function AnnounceButton({ department, etaMinutes }: AnnounceButtonProps) {
  const { params } = useVisit();
  const mode = useStored('settings', (settings) => settings.travelMode);
  const obstacle = useAnnounceObstacle(department, etaMinutes);
  const journey = etaMinutes === undefined ? {} : { mode, eta: etaMinutes };
  return (
    <>
      {obstacle ? <Callout>{obstacle}</Callout> : null}
      <Button
        icon={Megaphone}
        label={t('department.announce')}
        disabled={obstacle !== null}
        onPress={() =>
          router.navigate({
            pathname: '/departments/[id]/announce',
            params: { ...params, ...journey, id: department.id },
          })
        }
      />
    </>
  );
}
