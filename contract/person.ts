import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';

import { lineSchema } from './text';

export const NAME_MAX_LENGTH = 50;

export const PHONE_COUNTRIES = ['CH', 'FR'] as const;
export type PhoneCountry = (typeof PHONE_COUNTRIES)[number];

/** Reads a number as people type it. `country` applies only without an international prefix. */
export function readPhone(typed: string, country?: PhoneCountry) {
  // libphonenumber-js rejects U+202F, which numbers pasted from French pages contain.
  const phone = parsePhoneNumberFromString(typed.replace(/\s/g, ' '), country);
  return phone?.isValid() ? { e164: phone.number, spaced: phone.formatInternational() } : null;
}

function isE164Number(text: string): boolean {
  const phone = parsePhoneNumberFromString(text);
  return phone?.number === text && phone.isValid();
}

export const phoneSchema = z
  .string()
  .refine(isE164Number, 'phone_invalid')
  .meta({ description: 'E.164', example: '+41791234567' });

export const personSchema = z.object({
  firstName: lineSchema(NAME_MAX_LENGTH),
  lastName: lineSchema(NAME_MAX_LENGTH),
  birthDate: z.iso.date(),
  phone: phoneSchema,
});
export type Person = z.infer<typeof personSchema>;
