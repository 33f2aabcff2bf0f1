import { HOUR_MS } from '@balise/contract/geneva-time';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';

import { Callout } from '@/components/common/callout';
import { Button } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { formatMoment } from '@/lib/format';
import { t } from '@/lib/i18n';

const HOURS_BY_LEVEL = { 3: 4, 4: 12 };

interface ReminderOfferProps {
  level: 3 | 4;
}

export function ReminderOffer({ level }: ReminderOfferProps) {
  const { notifications } = useApp().services;
  const now = useNow();
  const [dueAt, setDueAt] = useState<number | 'refused'>();
  const hours = HOURS_BY_LEVEL[level];
  const isSet = typeof dueAt === 'number';

  const set = async () => {
    const message = { title: t('reminder.title'), body: t('reminder.body') };
    const delayMs = hours * HOUR_MS;
    setDueAt((await notifications.remind(message, delayMs / 1000)) ? now + delayMs : 'refused');
  };
  const cancel = async () => {
    if (await notifications.cancelReminder()) setDueAt(undefined);
  };

  return (
    <>
      {isSet ? (
        <Callout kind="success">{t('reminder.set', { moment: formatMoment(dueAt, now) })}</Callout>
      ) : null}
      {dueAt === 'refused' ? <Callout>{t('reminder.refused')}</Callout> : null}
      <Button
        variant="outline"
        icon={BellRing}
        label={isSet ? t('reminder.cancel') : t('reminder.offer', { hours })}
        onPress={isSet ? cancel : set}
      />
    </>
  );
}
