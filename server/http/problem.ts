import { STATUS_CODES } from 'node:http';

import {
  type Problem,
  PROBLEM_STATUS,
  type ProblemCode,
  problemSchema,
} from '@balise/contract/problem';

export const PROBLEM_MEDIA_TYPE = 'application/problem+json';

/** Throw one from a route or a hook to refuse a request. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly headers: Record<string, string | number> = {}
  ) {
    super(detail);
  }

  get document(): Problem {
    const status = PROBLEM_STATUS[this.code];
    const title = STATUS_CODES[status] ?? '';
    return { type: 'about:blank', title, status, detail: this.message, code: this.code };
  }
}

export const problemResponse = {
  description: 'A refusal or a failure',
  content: { [PROBLEM_MEDIA_TYPE]: { schema: problemSchema } },
};
