import { useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { LeadHeading } from '@/components/common/lead-heading';
import { Screen } from '@/components/common/screen';
import { FormScroller } from '@/components/form/form-scroller';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useSpoken } from '@/hooks/use-spoken';
import { t } from '@/lib/i18n';
import { readTemperature } from '@/triage/temperature';

import { AnswerChoices, type AnswerChoicesProps } from './answer-choices';
import { StepButtons } from './step-buttons';
import { StepProgress, type StepProgressProps } from './step-progress';

interface QuestionStepProps extends AnswerChoicesProps {
  title: string;
  progress: StepProgressProps;
  onBack: () => void;
}

export function QuestionStep({
  title,
  progress,
  question,
  answer,
  onAnswer,
  onBack,
}: QuestionStepProps) {
  const field = useRef<TextInput>(null);
  const [edit, setEdit] = useState<{ text: string; refused: boolean }>();
  const asksFever = question.type === 'fever';
  const typed = asksFever
    ? (edit?.text ?? (typeof answer === 'number' ? String(answer).replace('.', ',') : ''))
    : '';
  // A typed temperature stands in place of any earlier answer, and so does erasing one.
  const chosen = typed.trim() || (asksFever && typeof answer === 'number') ? undefined : answer;

  const give: typeof onAnswer = (value) => {
    setEdit(undefined);
    onAnswer(value);
  };
  const next = () => {
    const value = chosen ?? readTemperature(typed);
    if (value !== null) return give(value);
    setEdit({ text: typed, refused: true });
    field.current?.focus();
  };

  const buttons = (
    <StepButtons canGoOn={chosen !== undefined || typed !== ''} onBack={onBack} onNext={next} />
  );
  const temperatureError = edit?.refused ? t('question.temperatureError') : undefined;
  // The field already has the focus, so screen readers would not read its error.
  useSpoken(temperatureError ?? null);
  const isWarningSign = question.type === 'yesno' || question.type === 'signs';
  const hint = [question.hint, isWarningSign ? t(`question.${question.type}Hint`) : null]
    .filter(Boolean)
    .join(' ');
  return (
    <Screen
      title={title}
      hasLeadHeading
      step={question.id}
      onBack={onBack}
      scroller={asksFever ? FormScroller : undefined}
      actions={buttons}
    >
      <StepProgress {...progress} />
      <LeadHeading>{question.text}</LeadHeading>
      {hint ? (
        <Text size="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
      {asksFever ? (
        <TextField
          ref={field}
          label={t('question.temperature')}
          hint={t('question.temperatureHint')}
          error={temperatureError}
          inputMode="decimal"
          returnKeyType="done"
          value={typed}
          onChangeText={(text) => setEdit({ text, refused: false })}
          onSubmitEditing={next}
        />
      ) : null}
      <View role="radiogroup" aria-label={question.text} className="grow gap-2.5">
        <AnswerChoices question={question} answer={chosen} onAnswer={give} />
      </View>
    </Screen>
  );
}
