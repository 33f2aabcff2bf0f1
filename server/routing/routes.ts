import {
  type Point,
  pointSchema,
  routeSchema,
  travelModeSchema,
  travelTimeSchema,
} from '@balise/contract/travel';
import * as z from 'zod';

import type { Board } from '../board/board';
import type { Context } from '../context';
import type { App } from '../http/app';
import { ProblemError } from '../http/problem';
import { createAdmission } from './admission';
import { openRouter, type RoutingHealth } from './router';

const position = z
  .string()
  .regex(/^ *-?\d+(\.\d+)? *, *-?\d+(\.\d+)? *$/, 'expected LAT,LNG, such as 46.2044,6.1432')
  .transform((text) => {
    const [lat = NaN, lng = NaN] = text.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(pointSchema);

const journeySchema = z.object({
  from: position,
  mode: travelModeSchema,
  departAt: z.iso
    .datetime({ offset: true, error: 'expected a time such as 2027-01-08T06:30:00Z (+ is %2B)' })
    .optional()
    .meta({ description: 'Now if absent' }),
});

/** Returns what `/health` says of routing. */
export async function serveRouting(
  app: App,
  context: Context,
  board: Board
): Promise<() => RoutingHealth> {
  const router = await openRouter(context);
  app.addHook('onClose', router.close);
  const admit = createAdmission('route searches');

  function plan(
    address: string,
    { from, mode, departAt }: z.infer<typeof journeySchema>,
    places: Point[]
  ) {
    return admit(address, () =>
      router.plan({
        from,
        mode,
        destinations: places.map(({ lat, lng }) => ({ lat, lng })),
        departAt: departAt ? Date.parse(departAt) : context.now(),
      })
    );
  }

  app.get(
    '/route',
    {
      schema: {
        summary: 'Find a route, with its steps in French',
        querystring: journeySchema.extend({ to: position }),
        response: { 200: routeSchema },
      },
    },
    async ({ ip, query }) => {
      const [route] = await plan(ip, query, [query.to]);
      if (!route) throw new ProblemError('no_route', 'No known road joins these two points.');
      return route;
    }
  );

  app.get(
    '/travel-times',
    {
      schema: {
        summary: 'Time the route to every department that can be reached',
        querystring: journeySchema,
        response: { 200: z.array(travelTimeSchema) },
      },
    },
    async ({ ip, query }) => {
      const { departments } = board;
      const routes = await plan(ip, query, departments);
      return departments.flatMap(({ id }, index) => {
        const route = routes[index];
        return route ? { departmentId: id, minutes: route.minutes, meters: route.meters } : [];
      });
    }
  );
  return router.health;
}
