import * as z from 'zod';

export const PROBLEM_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  no_route: 404,
  active_announcement_exists: 409,
  announcement_ended: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  unknown_department: 422,
  department_not_accepting: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** An RFC 9457 problem document. Programs branch on `code`; people read `detail`. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  detail: z.string(),
  code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
});
export type Problem = z.infer<typeof problemSchema>;
