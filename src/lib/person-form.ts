import { birthDateProblem, type ExpectedAge } from '@balise/contract/age';
import { genevaClock } from '@balise/contract/geneva-time';
import {
  type Person,
  personSchema,
  PHONE_COUNTRIES,
  type PhoneCountry,
  readPhone,
} from '@balise/contract/person';
import * as z from 'zod';

import { formatDate } from './format';
import { readTypedDate } from './typed-date';

// Each message is a key under `invalid` in the translations.
function refuse(context: z.RefinementCtx, message: string): never {
  context.addIssue(message);
  return z.NEVER;
}

/** Turns what people type into the contract's person, under the contract's rules. */
export function personFormSchema(now: number, expected?: ExpectedAge) {
  return personSchema.extend({
    birthDate: z
      .string()
      .trim()
      .min(1, 'required')
      .transform((typed, context) => {
        const reading = readTypedDate(typed);
        if ('problem' in reading) return refuse(context, reading.problem);
        const problem = birthDateProblem(reading.date, genevaClock(now).date, expected);
        return problem ? refuse(context, problem) : reading.date;
      }),
    phone: z
      .object({ country: z.enum(PHONE_COUNTRIES), typed: z.string().trim() })
      .transform(
        ({ typed, country }, context) =>
          readPhone(typed, country)?.e164 ?? refuse(context, typed ? 'phone_invalid' : 'required')
      ),
  });
}

export type PersonForm = z.input<ReturnType<typeof personFormSchema>>;

export function personFormValues({
  firstName = '',
  lastName = '',
  birthDate,
  phone = '',
}: Partial<Person>): PersonForm {
  const country: PhoneCountry = phone.startsWith('+33') ? 'FR' : 'CH';
  return {
    firstName,
    lastName,
    birthDate: birthDate ? formatDate(birthDate) : '',
    phone: { country, typed: readPhone(phone)?.spaced ?? '' },
  };
}
