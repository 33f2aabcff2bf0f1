import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { type AnswerValue } from '@/models/assessment';

const BANDS = [
  ['none', [0]],
  ['mild', [1, 2, 3]],
  ['moderate', [4, 5, 6]],
  ['strong', [7, 8]],
  ['unbearable', [9, 10]],
] as const;

interface PainScaleProps {
  answer: AnswerValue | undefined;
  onAnswer: (score: number) => void;
}

export function PainScale({ answer, onAnswer }: PainScaleProps) {
  return BANDS.map(([band, scores]) => (
    <View key={band} className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <Text aria-hidden>{t(`question.painBand.${band}`)}</Text>
      <View className="ml-auto w-[58%] flex-row gap-2">
        {scores.map((score) => (
          <Chip
            key={score}
            label={String(score)}
            aria-label={`${t('question.pain', { score })}, ${t(`question.painBand.${band}`)}`}
            selected={answer === score}
            onPress={() => onAnswer(score)}
            className="flex-1"
            large
          />
        ))}
      </View>
    </View>
  ));
}
