import { View } from 'react-native';

import { Progress } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';

export interface StepProgressProps {
  number: number;
  share: number;
}

export function StepProgress({ number, share }: StepProgressProps) {
  return (
    <View className="mb-1 gap-1.5">
      <Text size="caption" tone="muted">
        {t('question.number', { number })}
      </Text>
      <Progress label={t('question.progress')} share={share} />
    </View>
  );
}
