import { type ExpectedAge } from '@balise/contract/age';
import { announcementRequestSchema } from '@balise/contract/announcement';
import * as z from 'zod';

import { personFormSchema } from './person-form';

/** Reads `20`, `20 min`, `1 h` and `1h30`. Undefined if it is no ETA that a notice may carry. */
export function readEta(typed: string): number | undefined {
  const [whole, hours = 0, minutes = 0] =
    /^(?=\d)(?:(\d+) *h *)?(\d+)? *(?:m[a-z]*\.?)?$/i.exec(typed.trim()) ?? [];
  return whole
    ? announcementRequestSchema.shape.etaMinutes.safeParse(Number(hours) * 60 + Number(minutes))
        .data
    : undefined;
}

export function announceFormSchema(now: number, expected: ExpectedAge) {
  return personFormSchema(now, expected).extend({
    eta: z.string().transform(readEta).pipe(z.number('eta_invalid')),
    note: announcementRequestSchema.shape.note.unwrap(),
    remember: z.boolean(),
    consent: z.boolean().refine((given) => given, 'consent_missing'),
  });
}

export type AnnounceForm = z.input<ReturnType<typeof announceFormSchema>>;
