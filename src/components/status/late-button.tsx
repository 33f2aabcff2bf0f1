import { useState } from 'react';

import { Busy } from '@/components/common/busy';
import { Callout } from '@/components/common/callout';
import { Button, ButtonRow } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useStored } from '@/hooks/use-stored';
import { useTextScale } from '@/hooks/use-text-scale';
import { formatDuration } from '@/lib/format';
import { t } from '@/lib/i18n';

const CHOICES_MINUTES = [10, 20, 30, 45, 60, 90, 120, 180];
const MIN_CHOICE_WIDTH = 120;

export function LateButton() {
  const textScale = useTextScale();
  const delay = useStored('announcement', (state) => state.delay);
  const [phase, setPhase] = useState<'closed' | 'choosing' | 'sending' | 'sent' | 'failed'>(
    'closed'
  );
  const close = () => setPhase('closed');
  const choose = async (minutes: number) => {
    setPhase('sending');
    setPhase((await delay(minutes)) ? 'sent' : 'failed');
  };

  return (
    <>
      <Button
        variant="outline"
        label={t('status.late')}
        onPress={() => setPhase('choosing')}
        className="grow"
      />
      {phase === 'closed' ? null : (
        <Dialog title={t('status.lateTitle')} onClose={close}>
          {phase === 'failed' ? <Callout>{t('status.lateFailed')}</Callout> : null}
          {phase === 'sent' ? <Callout kind="success">{t('status.lateDone')}</Callout> : null}
          {phase === 'sending' ? <Busy label={t('status.heading.sending')} /> : null}
          {phase === 'choosing' || phase === 'failed' ? (
            <ButtonRow>
              {CHOICES_MINUTES.map((minutes) => (
                <Button
                  key={minutes}
                  variant="outline"
                  label={formatDuration(minutes)}
                  onPress={() => choose(minutes)}
                  className="grow"
                  style={{ flexBasis: MIN_CHOICE_WIDTH * textScale }}
                />
              ))}
            </ButtonRow>
          ) : null}
          <Button variant="quiet" label={t('common.close')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
