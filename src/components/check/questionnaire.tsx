import { router } from 'expo-router';
import { useState } from 'react';

import { useApp } from '@/hooks/use-app';
import { type AnswerValue } from '@/models/assessment';
import { complaintLabel } from '@/triage/catalogue';
import { answerQuestion, progressAt, questionAt } from '@/triage/flow';
import { firstAidFor } from '@/triage/guidance';
import { conclude } from '@/triage/outcome';
import { type Check } from '@/triage/types';

import { FirstAidStep } from './first-aid-step';
import { QuestionStep } from './question-step';

interface QuestionnaireProps {
  check: Check;
  onChange: (check: Check) => void;
  onLeave: () => void;
}

export function Questionnaire({ check, onChange, onLeave }: QuestionnaireProps) {
  const { services, stores } = useApp();
  const [index, setIndex] = useState(0);
  const [firstAidRead, setFirstAidRead] = useState<string[]>([]);
  const title = complaintLabel(check.complaintCode);
  const back = () => (index === 0 ? onLeave() : setIndex(index - 1));

  const firstAid = firstAidFor(check);
  const unread = firstAid.filter(({ id }) => !firstAidRead.includes(id));
  const markRead = (upTo: Check) => setFirstAidRead(firstAidFor(upTo).map(({ id }) => id));
  if (unread.length > 0) {
    return (
      <FirstAidStep
        title={title}
        firstAid={unread}
        onBack={back}
        onContinue={() => markRead(check)}
      />
    );
  }

  const question = questionAt(check, index);
  if (!question) throw new Error('The questionnaire moved past its last question.');

  const answer = (value: AnswerValue) => {
    const answered = answerQuestion(check, question.id, value);
    onChange(answered);
    if (questionAt(answered, index + 1)) return setIndex(index + 1);

    // The Result shows the first aid itself.
    markRead(answered);
    const id = services.random.uuid();
    const createdAt = new Date(stores.clock.getState().now()).toISOString();
    stores.assessments.getState().hold(conclude(answered, { id, createdAt }));
    router.navigate({ pathname: '/result/[id]', params: { id } });
  };

  return (
    <QuestionStep
      title={title}
      progress={{ number: index + 2, share: progressAt(check, index) }}
      question={question}
      answer={check.answers.find(({ questionId }) => questionId === question.id)?.value}
      onAnswer={answer}
      onBack={back}
    />
  );
}
