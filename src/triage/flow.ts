import { type AnswerValue } from '@/models/assessment';

import { answersOn, pathOf } from './path';
import { accepts } from './screens';
import { type Check, type Question } from './types';

/** Null when the questionnaire is over at that position. */
export function questionAt(check: Check, index: number): Question | null {
  return pathOf(check).steps[index]?.question ?? null;
}

/** Keeps the other answers that still apply, and drops those whose screen is no longer shown. */
export function answerQuestion(check: Check, questionId: string, value: AnswerValue): Check {
  const step = pathOf(check).steps.find(({ question }) => question.id === questionId);
  if (!step || !accepts(step.question, value)) {
    throw new Error(`This check does not take that answer to "${questionId}"`);
  }
  const answers = [{ questionId, value }, ...check.answers];
  return { ...check, answers: answersOn(pathOf({ ...check, answers }).steps) };
}

/** Each screen takes its share of what is left, so an answer that adds screens never moves it back. */
export function progressAt(check: Check, index: number): number {
  const { steps } = pathOf(check);
  if (index >= steps.length) return 1;
  let left = 1;
  for (let position = 0; position < index; position++) {
    const expected = pathOf({ ...check, answers: answersOn(steps.slice(0, position + 1)) });
    left -= left / (expected.steps.length - position);
  }
  return 1 - left;
}
