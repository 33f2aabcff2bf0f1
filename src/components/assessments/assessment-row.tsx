import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { LEVEL_LOOKS } from '@/components/common/level-looks';
import { Fact } from '@/components/ui/fact';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type Assessment } from '@/models/assessment';
import { complaintLabel } from '@/triage/catalogue';
import { AGE_LABELS } from '@/triage/summary';

const renderBin = () => (
  <View className="w-32 items-center justify-center rounded-xl bg-emergency">
    <Icon as={Trash} tone="white" size={26} />
  </View>
);

interface AssessmentRowProps {
  assessment: Assessment;
  onDelete: () => void;
}

export function AssessmentRow({
  assessment: { id, level, complaintCode, ageBand, createdAt },
  onDelete,
}: AssessmentRowProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  const { icon, ground, tone } = LEVEL_LOOKS[level];
  const name = complaintLabel(complaintCode);
  const date = formatDateTime(createdAt);
  const deleteBySwipe = () => {
    swipeable.current?.close();
    onDelete();
  };
  return (
    <View className="pb-3">
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderBin}
        onSwipeableWillOpen={deleteBySwipe}
      >
        <View className="rounded-xl border border-border bg-card">
          <Pressable
            onPress={() => router.navigate({ pathname: '/result/[id]', params: { id } })}
            className="m-1 items-start gap-1 rounded-lg p-3"
          >
            <View className={`mb-1 mr-10 rounded-lg px-2.5 py-1 ${ground}`}>
              <Fact icon={icon} tone={tone} weight="strong">
                {t('result.level', { level })}
              </Fact>
            </View>
            <Text weight="strong">{name}</Text>
            <Text size="caption" tone="muted">{`${AGE_LABELS[ageBand]} · ${date}`}</Text>
          </Pressable>
          <View className="absolute right-1 top-1">
            <IconButton
              icon={Trash}
              tone="danger"
              label={t('assessments.delete', { name, date })}
              onPress={onDelete}
            />
          </View>
        </View>
      </Swipeable>
    </View>
  );
}
