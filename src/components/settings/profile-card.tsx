import { readPhone } from '@balise/contract/person';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/common/callout';
import { ConfirmButton } from '@/components/common/confirm-button';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useStored } from '@/hooks/use-stored';
import { formatDate } from '@/lib/format';
import { t } from '@/lib/i18n';

export function ProfileCard() {
  const { profile, remove } = useStored('profile', (state) => state);
  const [failed, setFailed] = useState(false);
  return (
    <Card title={t('settings.profile.title')}>
      {profile ? (
        <View>
          <Text>{`${profile.firstName} ${profile.lastName}`}</Text>
          <Text
            size="caption"
            tone="muted"
          >{`${formatDate(profile.birthDate)}\n${readPhone(profile.phone)?.spaced ?? profile.phone}`}</Text>
        </View>
      ) : (
        <Text size="caption" tone="muted">
          {t('settings.profile.empty')}
        </Text>
      )}
      {failed ? <Callout>{t('common.storageFailed')}</Callout> : null}
      <ButtonRow>
        <Button
          variant="outline"
          label={t(profile ? 'settings.profile.edit' : 'settings.profile.create')}
          onPress={() => router.navigate('/settings/profile')}
          className="grow"
        />
        {profile ? (
          <ConfirmButton
            label={t('settings.profile.delete')}
            className="grow"
            confirmation={{
              title: t('settings.profile.deleteTitle'),
              message: t('settings.profile.deleteMessage'),
              onConfirm: async () => setFailed(!(await remove())),
            }}
          />
        ) : null}
      </ButtonRow>
    </Card>
  );
}
