import { departmentSchema } from '@balise/contract/department';
import { ROUND_THE_CLOCK, scheduleSchema } from '@balise/contract/opening-hours';
import { readPhone } from '@balise/contract/person';
import * as z from 'zod';

import { intakeSchema } from '../intake/intake-schema';

// 24h/24, 24/7, 24 h sur 24, 24h/24 et 7j/7…
const ALWAYS_OPEN = /^(7j?\/7(,|-|et)?)?24h?\/(24h?|7j?)((,|-|et)?7j?\/7)?$/;

function saysAlwaysOpen(openHours: string): boolean {
  return ALWAYS_OPEN.test(openHours.toLowerCase().replace(/\s/g, '').replace(/sur/g, '/'));
}

const typedPhoneSchema = z
  .string()
  .transform((typed) => readPhone(typed, 'CH')?.e164)
  .pipe(z.string('expected a phone number such as 022 372 33 11 or +41223723311'));

const exceptionSchema = scheduleSchema.shape.exceptions.unwrap().element.strict();
const typedScheduleSchema = z.strictObject({
  ...scheduleSchema.shape,
  exceptions: z
    .array(exceptionSchema)
    .refine(
      (list) => new Set(list.map(({ date }) => date)).size === list.length,
      'expected one exception a date'
    )
    .optional()
    .pipe(scheduleSchema.shape.exceptions),
});

const recordSchema = z
  .strictObject({
    ...departmentSchema.shape,
    phone: typedPhoneSchema,
    openHours: z.string().optional(),
    schedule: typedScheduleSchema.optional(),
    intake: intakeSchema.optional(),
    withdrawn: z.boolean().default(false),
  })
  .refine(({ lat, lng }) => lat > lng, 'lat and lng look swapped: Geneva is at lat 46.2, lng 6.1')
  .refine(({ openHours = '', schedule }) => schedule !== undefined || saysAlwaysOpen(openHours), {
    path: ['openHours'],
    error: `expected "${ROUND_THE_CLOCK}": any other hours need a "schedule", or the department would be shown as always open`,
  });
export type DepartmentRecord = z.infer<typeof recordSchema>;

const listSchema = z.array(z.unknown(), 'Expected a JSON array of departments.');
const namedSchema = z.object({ id: z.string() });

/** Throws one error that names every fault, each with its department and field. */
export function checkDepartments(content: unknown): DepartmentRecord[] {
  const list = listSchema.safeParse(content);
  const faults = list.error?.issues.map(({ message }) => message) ?? [];
  const records = new Map<string, DepartmentRecord>();
  list.data?.forEach((entry, index) => {
    const name = `Department ${index + 1} (${namedSchema.safeParse(entry).data?.id ?? 'no id'})`;
    const { data, error } = recordSchema.safeParse(entry);
    for (const { path, message } of error?.issues ?? []) {
      faults.push([name, path.join('.'), message].filter(Boolean).join(': '));
    }
    if (!data) return;
    if (records.has(data.id)) faults.push(`${name}: duplicate id`);
    records.set(data.id, data);
  });
  if (faults.length > 0) throw new Error([...faults, 'Nothing was imported.'].join('\n'));
  return [...records.values()];
}

export function readDepartmentFile(bytes: Uint8Array): DepartmentRecord[] {
  let content: unknown;
  try {
    content = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize());
  } catch (cause) {
    throw new Error(`The file is not JSON in UTF-8: ${(cause as Error).message}`, { cause });
  }
  return checkDepartments(content);
}
