import { occupancySchema } from '@balise/contract/occupancy';
import * as z from 'zod';

import { type Board } from '../board/board';
import { type Context } from '../context';
import { requireHospitalKey } from '../hospital-keys/authenticate';
import { type App } from '../http/app';
import { WITH_HOSPITAL_KEY } from '../http/openapi';
import { ProblemError } from '../http/problem';
import { readHistory, saveReading } from './readings';

const MAX_HISTORY_HOURS = 24;
const CLOCK_TOLERANCE_MS = 10_000;
// Catches a clock that was never set.
const EARLIEST_READING = Date.parse('2000-01-01');

function timeOfReading(updatedAt: string | undefined, now: number): string {
  const time = updatedAt === undefined ? now : Date.parse(updatedAt);
  if (time > now + CLOCK_TOLERANCE_MS || time < EARLIEST_READING) {
    const fault = time > now ? 'in the future' : 'too far in the past';
    const clock = new Date(now).toISOString();
    throw new ProblemError('invalid_request', `body/updatedAt is ${fault}: it is now ${clock}.`);
  }
  return new Date(Math.min(time, now)).toISOString();
}

export function serveOccupancy(app: App, context: Context, board: Board): void {
  app.get(
    '/occupancy/:id/history',
    {
      schema: {
        summary: 'Read a department’s recent waits, oldest first',
        params: z.object({ id: z.string() }),
        querystring: z.object({
          hours: z.coerce.number().positive().max(MAX_HISTORY_HOURS).default(3),
        }),
        response: { 200: z.array(occupancySchema) },
      },
    },
    ({ params, query }) => {
      if (!board.departments.some(({ id }) => id === params.id)) {
        throw new ProblemError('not_found', 'No such department.');
      }
      return readHistory(context, params.id, query.hours);
    }
  );

  app.put(
    '/hospital/occupancy',
    {
      preParsing: requireHospitalKey(context),
      schema: {
        summary: 'Report the department’s wait',
        security: WITH_HOSPITAL_KEY,
        // Strict, since a misspelt `updatedAt` would pass an old reading off as fresh.
        body: occupancySchema.partial({ departmentId: true, updatedAt: true }).strict(),
        response: { 200: occupancySchema },
      },
    },
    async ({ body, departmentId }) => {
      if ((body.departmentId ?? departmentId) !== departmentId) {
        throw new ProblemError('invalid_request', `This key is for department ${departmentId}.`);
      }
      const updatedAt = timeOfReading(body.updatedAt, context.now());
      const reading = { departmentId, ...body, updatedAt };
      await saveReading(context.db, reading);
      await board.refresh();
      return reading;
    }
  );
}
