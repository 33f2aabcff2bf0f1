import * as z from 'zod';

export const TRAVEL_MODES = ['car', 'transit', 'walk'] as const;
export const travelModeSchema = z.enum(TRAVEL_MODES);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

const lengthShape = { minutes: z.int().nonnegative(), meters: z.int().nonnegative() };

const routeStepSchema = z.object({
  /** A French sentence that stands alone, for a ride too. */
  instruction: z.string(),
  ...lengthShape,
  transit: z
    .object({
      line: z.string(),
      direction: z.string(),
      fromStop: z.string(),
      toStop: z.string(),
      stopCount: z.int().positive(),
      departsAt: z.iso.datetime({ offset: true }),
      arrivesAt: z.iso.datetime({ offset: true }),
    })
    .optional(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

export const routeSchema = z.object({
  polyline: z.string().meta({ description: 'Encoded polyline of precision 5' }),
  ...lengthShape,
  allowanceMinutes: z
    .int()
    .nonnegative()
    .optional()
    .meta({ description: 'The part of a car’s minutes that allows for traffic and parking' }),
  steps: z.array(routeStepSchema),
});
export type Route = z.infer<typeof routeSchema>;

/** A department that cannot be reached is left out of the list. */
export const travelTimeSchema = z.object({ departmentId: z.string(), ...lengthShape });
export type TravelTime = z.infer<typeof travelTimeSchema>;

export const ADDRESS_QUERY_MIN_LENGTH = 2;
export const ADDRESS_QUERY_MAX_LENGTH = 120;

export const addressSchema = pointSchema.extend({ label: z.string() });
export type Address = z.infer<typeof addressSchema>;
