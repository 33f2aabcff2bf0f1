import { type Department } from '@balise/contract/department';
import Send from 'lucide-react-native/icons/send';
import { useWatch } from 'react-hook-form';

import { CallDepartmentButton } from '@/components/common/call-department-button';
import { Callout } from '@/components/common/callout';
import { Button } from '@/components/ui/button';
import { useAnnounceObstacle } from '@/hooks/use-announce-obstacle';
import { type AnnounceForm, readEta } from '@/lib/announce-form';
import { t } from '@/lib/i18n';

interface SendButtonProps {
  department: Department;
  /** Why the last tap sent nothing. */
  refusal: string | null;
  onPress: () => void;
}

export function SendButton({ department, refusal, onPress }: SendButtonProps) {
  const eta = useWatch<AnnounceForm, 'eta'>({ name: 'eta' });
  const obstacle = useAnnounceObstacle(department, readEta(eta));
  const message = obstacle ?? refusal;
  return (
    <>
      {message ? <Callout>{message}</Callout> : null}
      <Button
        icon={Send}
        label={t('announce.send')}
        disabled={obstacle !== null}
        onPress={onPress}
      />
      {message ? <CallDepartmentButton phone={department.phone} /> : null}
    </>
  );
}
