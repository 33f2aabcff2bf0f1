import { Chip } from '@/components/ui/chip';
import { Choice } from '@/components/ui/choice';
import { t } from '@/lib/i18n';
import { type AnswerValue } from '@/models/assessment';
import { type Question } from '@/triage/types';

import { PainScale } from './pain-scale';

export interface AnswerChoicesProps {
  question: Question;
  answer: AnswerValue | undefined;
  onAnswer: (value: AnswerValue) => void;
}

export function AnswerChoices({ question, answer, onAnswer }: AnswerChoicesProps) {
  const choosing = (value: AnswerValue) => ({
    selected: answer === value,
    onPress: () => onAnswer(value),
  });

  if (question.type === 'scale') return <PainScale answer={answer} onAnswer={onAnswer} />;
  if (question.type === 'yesno') {
    return (
      <>
        <Chip large label={t('question.yes')} className="mt-auto" {...choosing(true)} />
        <Chip large label={t('question.no')} {...choosing(false)} />
      </>
    );
  }
  return (
    <>
      {question.options.map(({ value, label }) => (
        <Choice key={value} label={label} {...choosing(value)} />
      ))}
      {/* Never pinned: to say "none", one has to scroll past every sign. */}
      {question.type === 'signs' ? (
        <Chip large label={t('question.none')} className="mt-auto" {...choosing(false)} />
      ) : null}
    </>
  );
}
