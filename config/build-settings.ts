import { z } from 'zod';

// A key is pasted into generated Swift and XML, so it may hold nothing that either would interpret.
const mapsKey = z.string().regex(/^[\w-]+$/, 'must hold only letters, digits, "-" and "_"');

const mapsKeys = {
  GOOGLE_MAPS_ANDROID_KEY: mapsKey.optional(),
  GOOGLE_MAPS_IOS_KEY: mapsKey.optional(),
};

const storeIdentity = {
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must be a reverse domain, like ch.example.balise')
    .default('ch.balise.app'),
  BUILD_NUMBER: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, 'must be a whole number from 1 to 999999999')
    .default('1'),
};

const serverAddress = (protocol: RegExp, example: string) =>
  z
    .url({ protocol, abort: true, error: `must be the server's address, like ${example}` })
    .regex(/^\w+:\/\/[^@?#]+$/, 'must hold no user, password, query or fragment')
    .transform((address) => new URL(address).href.replace(/\/+$/, ''));

const buildSettings = z.discriminatedUnion(
  'APP_ENV',
  [
    z.object({
      APP_ENV: z.literal('production'),
      API_URL: serverAddress(/^https$/, 'https://balise.example.org (production requires HTTPS)'),
      ...storeIdentity,
      ...mapsKeys,
    }),
    z.object({
      APP_ENV: z.literal('development'),
      API_URL: serverAddress(/^(http|https)$/, 'http://192.168.1.20:3000').optional(),
      ...storeIdentity,
      ...mapsKeys,
    }),
  ],
  { error: 'must be "production" or "development"' }
);

/** A build is for production unless it says otherwise. An empty variable counts as unset. */
export function readBuildSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = buildSettings.safeParse({ APP_ENV: 'production', ...Object.fromEntries(given) });
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new Error(['Invalid build settings (see docs/release.md):', ...faults].join('\n  '));
}
