import { isIPv4 } from 'node:net';

import { lineSchema } from '@balise/contract/text';
import * as z from 'zod';

function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));
}

// Keys and tokens stay in files on each instance, out of the database and its backups.
const fileSchema = lineSchema(500);

const tlsSchema = z
  .strictObject({
    caFile: fileSchema.optional(),
    certFile: fileSchema.optional(),
    keyFile: fileSchema.optional(),
  })
  .refine(({ certFile, keyFile }) => !certFile === !keyFile, 'certFile and keyFile go together');
export type TlsFiles = z.infer<typeof tlsSchema>;

const mllpSchema = z
  .strictObject({
    channel: z.literal('mllp'),
    host: z.union([z.hostname(), z.ipv6()], 'expected a host name or an IP address'),
    port: z.int().min(1).max(65_535),
    tls: tlsSchema.optional(),
    receivingApplication: lineSchema(20).optional(),
    receivingFacility: lineSchema(20).optional(),
    pointOfCare: lineSchema(20).optional(),
    event: z.enum(['A05', 'A14']).default('A05'),
    patientClass: z.enum(['E', 'P']).default('E'),
  })
  .refine(({ host, tls }) => tls !== undefined || isLoopback(host), {
    path: ['tls'],
    error: 'TLS is required beyond loopback: add "tls": {}, with the site’s certificates if any',
  });
export type MllpIntake = z.infer<typeof mllpSchema>;

const baseUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((text) => {
    const { protocol, hostname } = new URL(text);
    return protocol === 'https:' || isLoopback(hostname);
  }, 'TLS is required beyond loopback: use an https address')
  .refine((text) => {
    const { origin, pathname, href } = new URL(text);
    return href === origin + pathname;
  }, 'expected the FHIR base address, with no password or query');

const fhirSchema = z
  .strictObject({
    channel: z.literal('fhir'),
    url: baseUrlSchema,
    tls: tlsSchema.optional(),
    tokenFile: fileSchema.optional(),
    identifierSystem: z.url().default('urn:uuid:6f0c2b7e-5d1a-4c83-9a47-b1e8d3f52c90'),
  })
  .refine(({ url, tls }) => !tls || /^https:/i.test(url), {
    path: ['url'],
    error: 'with "tls", use an https address',
  });
export type FhirIntake = z.infer<typeof fhirSchema>;

/** How a department's notices reach its hospital. */
export const intakeSchema = z.discriminatedUnion(
  'channel',
  [z.strictObject({ channel: z.literal('json') }), mllpSchema, fhirSchema],
  'expected an object whose channel is "json", "mllp" or "fhir"'
);
export type Intake = z.infer<typeof intakeSchema>;
