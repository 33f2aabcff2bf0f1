import { AGE_BANDS } from '@balise/contract/age';

import { complaintsFor } from '../catalogue';
import { requireComplaint, signsOf } from '../complaint';
import { answerQuestion, questionAt } from '../flow';
import { conclude } from '../outcome';

export const STAMP = {
  id: '0b0e7a52-6c0f-4d0b-9d53-2f6f0c1d8a11',
  createdAt: '2027-01-07T03:00:00Z',
};

export const EVERY_START = AGE_BANDS.flatMap((age) =>
  complaintsFor(age).map(({ value }) => [value, age])
);

export const signsAt = (code, age) => signsOf(requireComplaint(code), age);

/** Answers like someone who has the signs in `yes` and taps the first one that a screen shows. */
export function walk(complaintCode, ageBand, { yes = [], ...measures } = {}) {
  const given = { pain: 0, duration: 'hours', fever: 'none', ...measures };
  const questions = [];
  let check = { ageBand, complaintCode, answers: [] };
  for (let question; (question = questionAt(check, questions.length));) {
    questions.push(question);
    const tapped = question.options?.find(({ value }) => yes.includes(value))?.value;
    check = answerQuestion(
      check,
      question.id,
      given[question.id] ?? tapped ?? yes.includes(question.id)
    );
  }
  return { check, questions, assessment: conclude(check, STAMP) };
}

export const assess = (code, age, person) => walk(code, age, person).assessment;
export const levelOf = (code, age, person) => assess(code, age, person).level;
