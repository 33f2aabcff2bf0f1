import * as z from 'zod';

const port = z.coerce.number().int().min(0).max(65_535);
const count = z.coerce.number().int().min(1).max(2_000_000_000);
const seconds = z.coerce.number().positive().max(86_400);
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected addresses or CIDR ranges, separated by commas',
});

const DATABASE_URL_HELP = 'expected an address such as postgres://balise:password@localhost/balise';

const settingsSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_HELP).regex(/^postgres(ql)?:\/\//, DATABASE_URL_HELP),
  DATABASE_POOL_SIZE: count.default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_PORT: port.default(0),
  GEODATA_DIR: z.string().default('geodata'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxy))
    .default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  BODY_LIMIT_BYTES: count.default(32 * 1024),
  REQUESTS_PER_MINUTE_PER_ADDRESS: count.default(30_000),
  NOTICES_PER_HOUR_PER_INSTALL: count.default(10),
  NOTICES_PER_HOUR_PER_ADDRESS: count.default(60),
  EARLY_CANCELS_PER_HOUR_PER_ADDRESS: count.default(600),
  DEVICES_PER_HOUR_PER_ADDRESS: count.default(600),
  INTAKE_STALL_SECONDS: seconds.default(300),
  INTAKE_TIMEOUT_SECONDS: seconds.default(10),
  INTAKE_RETRY_SECONDS: seconds.default(1),
  INTAKE_MAX_REFUSALS: count.default(10),
  SWEEP_SECONDS: seconds.default(5),
  SHUTDOWN_DRAIN_SECONDS: z.coerce.number().min(0).max(300).default(0),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A variable that is set but empty counts as unset. */
export function readSettings(environment: Record<string, unknown>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
