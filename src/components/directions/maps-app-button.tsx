import { type Department } from '@balise/contract/department';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useApp } from '@/hooks/use-app';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

export function MapsAppButton({ lat, lng, name, address }: Department) {
  const { linking } = useApp().services;
  const mode = useStored('settings', (settings) => settings.travelMode);
  const [failed, setFailed] = useState(false);
  const open = async () => setFailed(!(await linking.openMaps({ lat, lng, name }, mode)));
  const close = () => setFailed(false);
  return (
    <>
      <Button
        variant="outline"
        icon={ExternalLink}
        label={t('directions.openMaps')}
        onPress={open}
      />
      {failed ? (
        <Dialog title={name} message={t('directions.noMaps', { address })} onClose={close}>
          <Button variant="outline" label={t('common.close')} onPress={close} />
        </Dialog>
      ) : null}
    </>
  );
}
