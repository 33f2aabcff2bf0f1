import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Callout } from '@/components/common/callout';
import { ConfirmDialog } from '@/components/common/confirm-dialog';
import { Text } from '@/components/ui/text';
import { useStored } from '@/hooks/use-stored';
import { t } from '@/lib/i18n';

import { AssessmentRow } from './assessment-row';

const MARGINS = { paddingHorizontal: 16, paddingTop: 6 };

export function AssessmentList() {
  const { saved, remove } = useStored('assessments', (state) => state);
  const [doomedId, setDoomedId] = useState<string | null>(null);
  const [failed, setFailed] = useState(false);
  return (
    <GestureHandlerRootView>
      {failed ? (
        <View className="px-4 pb-3">
          <Callout>{t('common.storageFailed')}</Callout>
        </View>
      ) : null}
      <FlashList
        data={saved}
        keyExtractor={({ id }) => id}
        contentContainerStyle={MARGINS}
        ListFooterComponent={
          <Text size="caption" tone="muted" className="pb-3">
            {t('assessments.hint')}
          </Text>
        }
        renderItem={({ item }) => (
          <AssessmentRow assessment={item} onDelete={() => setDoomedId(item.id)} />
        )}
      />
      {doomedId ? (
        <ConfirmDialog
          title={t('assessments.deleteTitle')}
          message={t('assessments.deleteMessage')}
          onConfirm={async () => setFailed(!(await remove(doomedId)))}
          onClose={() => setDoomedId(null)}
        />
      ) : null}
    </GestureHandlerRootView>
  );
}
