import { AGE_BANDS } from '@balise/contract/age';
import * as z from 'zod';

import { type AnswerValue } from '@/models/assessment';
import { requireComplaint, signsOf } from '@/triage/complaint';
import { COMPLAINTS } from '@/triage/content/complaints';
import { suits } from '@/triage/content/define';
import { durationOf, MEASURES, NO_FEVER } from '@/triage/content/measures';
import { answerQuestion, questionAt } from '@/triage/flow';
import { conclude } from '@/triage/outcome';
import { isBodyTemperature } from '@/triage/temperature';
import { type Check, type Question } from '@/triage/types';

const codeSchema = z.string().trim().toLowerCase();

// Strict, since a misspelt `feverC` would otherwise be read as no fever.
const sheetSchema = z.strictObject({
  id: z.string().min(1),
  ageBand: codeSchema.pipe(z.enum(AGE_BANDS)),
  complaintCode: codeSchema,
  answers: z.record(z.string(), z.union([z.boolean(), z.string()])).default({}),
  painScore: z.int().min(0).max(10).nullish(),
  durationHours: z.number().nonnegative().nullish(),
  feverC: z.number().refine(isBodyTemperature, 'expected 30 to 43 degrees Celsius').nullish(),
  accepted: z.array(z.int()).optional(),
});
type Sheet = z.infer<typeof sheetSchema>;

const ALLOWED_ANSWERS = new Map<string, AnswerValue[]>(
  COMPLAINTS.flatMap((complaint) => AGE_BANDS.flatMap((age) => signsOf(complaint, age))).map(
    ({ id }) => [id, [true, false]]
  )
);
for (const measure of MEASURES) {
  if ('options' in measure)
    ALLOWED_ANSWERS.set(
      measure.id,
      measure.options.map(({ value }) => value)
    );
}

function readSheet(line: string): Sheet {
  const { data: sheet, error } = sheetSchema.safeParse(JSON.parse(line));
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join('.') || 'sheet'}: ${message}`).join('; ')
    );
  if (!suits(requireComplaint(sheet.complaintCode), sheet.ageBand)) {
    throw new Error(`Complaint "${sheet.complaintCode}" is not offered at age ${sheet.ageBand}`);
  }
  for (const [id, value] of Object.entries(sheet.answers)) {
    const allowed = ALLOWED_ANSWERS.get(id);
    if (!allowed) throw new Error(`Unknown question id "${id}"`);
    if (!allowed.includes(value))
      throw new Error(
        `"${id}" takes one of ${JSON.stringify(allowed)}, not ${JSON.stringify(value)}`
      );
  }
  return sheet;
}

function missing(field: keyof Sheet): never {
  throw new Error(`${field} is missing, and this questionnaire asks for it`);
}

function answerFrom(sheet: Sheet, question: Question): AnswerValue {
  const given = sheet.answers[question.id];
  switch (question.type) {
    case 'yesno':
      return given ?? false;
    case 'signs':
      return question.options.find(({ value }) => sheet.answers[value])?.value ?? false;
    case 'scale':
      return sheet.painScore ?? missing('painScore');
    case 'choice':
      return (
        durationOf(sheet.durationHours ?? undefined)?.value ?? given ?? missing('durationHours')
      );
    case 'fever':
      return sheet.feverC ?? given ?? NO_FEVER.value;
  }
}

function replay(sheet: Sheet) {
  let check: Check = { ageBand: sheet.ageBand, complaintCode: sheet.complaintCode, answers: [] };
  for (let question; (question = questionAt(check, check.answers.length));) {
    check = answerQuestion(check, question.id, answerFrom(sheet, question));
  }
  const { id, level } = conclude(check, { id: sheet.id, createdAt: new Date().toISOString() });
  return { id, level, questions: check.answers.length };
}

/** Takes each answer sheet, one JSON object a line, through the app's own question flow. */
export function replaySheets(jsonLines: string) {
  const ids = new Set<string>();
  return jsonLines.split(/\r\n?|\n/).flatMap((line, index) => {
    if (!line.trim()) return [];
    try {
      const sheet = readSheet(line.trim());
      if (ids.has(sheet.id)) throw new Error(`Sheet "${sheet.id}" appears twice`);
      ids.add(sheet.id);
      return [replay(sheet)];
    } catch (cause) {
      const kind = cause instanceof SyntaxError ? 'Expected one JSON object a line. ' : '';
      throw new Error(`Line ${index + 1}: ${kind}${(cause as Error).message}`, { cause });
    }
  });
}
