import * as z from 'zod';

import { AGE_BANDS, PATIENT_TYPES } from './age';
import { SERVER_STATES } from './announcement-state';
import { departmentIdSchema } from './department';
import { personSchema } from './person';
import { lineSchema, paragraphSchema } from './text';
import { travelModeSchema } from './travel';

export const NOTE_MAX_LENGTH = 300;
export const MAX_ETA_MINUTES = 240;
export const SECRET_MIN_LENGTH = 32;
export const MAX_SUMMARY_REASONS = 8;

/** Names the wording that the patient agreed to. */
export const CONSENT_VERSION = '1';

export const etaSchema = z.object({ etaMinutes: z.int().min(0).max(MAX_ETA_MINUTES) });

const summarySchema = z
  .object({
    // Level 1 calls an ambulance and never announces.
    level: z.literal([2, 3, 4]),
    ageBand: z.enum(AGE_BANDS),
    complaintCode: lineSchema(50),
    complaint: lineSchema(100),
    reasons: z.array(lineSchema(160)).max(MAX_SUMMARY_REASONS),
    painScore: z.int().min(0).max(10).optional(),
    duration: lineSchema(60).optional(),
    feverC: z.number().min(30).max(43).optional(),
    assessedAt: z.iso.datetime({ offset: true }),
    contentVersion: lineSchema(30),
  })
  .meta({ description: 'Self-reported by the patient or a parent. Not a clinical triage.' });
export type AssessmentSummary = z.infer<typeof summarySchema>;

export const announcementRequestSchema = z.object({
  id: z.uuid(),
  installId: z.uuid(),
  departmentId: departmentIdSchema,
  patientType: z.enum(PATIENT_TYPES),
  ...personSchema.shape,
  note: paragraphSchema(NOTE_MAX_LENGTH).default(''),
  ...etaSchema.shape,
  travelMode: travelModeSchema,
  consentVersion: z.literal(CONSENT_VERSION),
  summary: summarySchema.optional(),
});
export type AnnouncementRequest = z.infer<typeof announcementRequestSchema>;

export const announcementStatusSchema = z.object({
  serverId: z.string(),
  reference: z.string(),
  state: z.enum(SERVER_STATES),
  revision: z.int().nonnegative(),
  expectedAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
  sentAt: z.iso.datetime(),
  receivedAt: z.iso.datetime().nullable(),
  endedAt: z.iso.datetime().nullable(),
  delivery: z.enum(['pending', 'delivered', 'stuck', 'rejected']).meta({
    description:
      'Whether the hospital’s system has the notice. Only staff make its state `received`. ' +
      'With `stuck` or `rejected` the patient is told to call.',
  }),
});
export type AnnouncementStatus = z.infer<typeof announcementStatusSchema>;
