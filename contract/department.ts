import * as z from 'zod';

import { scheduleSchema } from './opening-hours';
import { phoneSchema } from './person';
import { lineSchema } from './text';
import { pointSchema } from './travel';

export const departmentIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9_-]{0,63}$/, 'expected lower-case letters, digits and dashes');

export const departmentSchema = z.object({
  id: departmentIdSchema,
  name: lineSchema(100),
  kind: z.enum(['adult', 'paediatric', 'maternity', 'ophthalmology']),
  ...pointSchema.shape,
  address: lineSchema(200),
  phone: phoneSchema,
  openHours: z.string(),
  schedule: scheduleSchema.optional().meta({ description: 'Absent if open round the clock' }),
  acceptsAnnouncements: z.boolean(),
});
export type Department = z.infer<typeof departmentSchema>;
export type DepartmentKind = Department['kind'];
