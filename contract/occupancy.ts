import * as z from 'zod';

import { departmentIdSchema } from './department';

const MAX_WAIT_MINUTES = 24 * 60;
const MAX_PATIENTS_WAITING = 1000;

/** A department's history is a list of these too, oldest first. */
export const occupancySchema = z.object({
  departmentId: departmentIdSchema,
  waitMinutes: z.int().min(0).max(MAX_WAIT_MINUTES),
  patientsWaiting: z.int().min(0).max(MAX_PATIENTS_WAITING),
  level: z.enum(['low', 'moderate', 'high', 'saturated']),
  updatedAt: z.iso.datetime({ offset: true }),
});
export type Occupancy = z.infer<typeof occupancySchema>;
export type CrowdingLevel = Occupancy['level'];
