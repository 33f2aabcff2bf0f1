import { isFinal } from '@balise/contract/announcement-state';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { CallDepartmentButton } from '@/components/common/call-department-button';
import { DirectionsButton } from '@/components/common/directions-button';
import { Button, ButtonRow } from '@/components/ui/button';
import { useStored } from '@/hooks/use-stored';
import { stageOf } from '@/lib/announcement-stage';
import { t } from '@/lib/i18n';
import { goHome } from '@/lib/navigation';
import { type Announcement } from '@/models/announcement';

import { CancelButton } from './cancel-button';
import { LateButton } from './late-button';

export function StatusActions(announcement: Announcement) {
  const { id, state, department, patientType, assessmentId, etaMinutes, travelMode } = announcement;
  const { cancelPending, retry, dismiss } = useStored('announcement', (store) => store);
  const online = useStored('device', (device) => device.online);
  const visit = { id: department.id, patient: patientType, assessment: assessmentId };
  const call = <CallDepartmentButton phone={department.phone} />;

  if (isFinal(state)) {
    const finish = () => {
      goHome();
      void dismiss();
    };
    return (
      <>
        {cancelPending ? call : null}
        <Button label={t('status.done')} onPress={finish} />
      </>
    );
  }
  if (state === 'failed') {
    const params = { ...visit, edit: id, eta: etaMinutes, mode: travelMode };
    return (
      <>
        <Button icon={RefreshCw} label={t('common.retry')} disabled={!online} onPress={retry} />
        {call}
        <ButtonRow>
          <DirectionsButton variant="outline" params={visit} className="grow" />
          <Button
            variant="outline"
            label={t('status.edit')}
            onPress={() => router.navigate({ pathname: '/departments/[id]/announce', params })}
            className="grow"
          />
        </ButtonRow>
        <CancelButton />
      </>
    );
  }
  const undelivered = stageOf(announcement) === 'undelivered';
  return (
    <>
      {undelivered ? <CallDepartmentButton variant="solid" phone={department.phone} /> : null}
      <ButtonRow>
        <DirectionsButton
          variant={undelivered ? 'outline' : 'solid'}
          params={visit}
          className="grow"
        />
        {state === 'sending' ? null : <LateButton />}
      </ButtonRow>
      <CancelButton />
    </>
  );
}
