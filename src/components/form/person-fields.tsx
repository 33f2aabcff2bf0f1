import { NAME_MAX_LENGTH } from '@balise/contract/person';
import { type ReactNode } from 'react';

import { t } from '@/lib/i18n';

import { FormTextField } from './form-text-field';
import { PhoneField } from './phone-field';

const NAME = { limit: NAME_MAX_LENGTH, autoCapitalize: 'words', autoCorrect: false } as const;

interface PersonFieldsProps {
  /** The phone would otherwise offer the parent's name and birth date. */
  forChild?: boolean;
  underBirthDate?: ReactNode;
}

export function PersonFields({ forChild = false, underBirthDate }: PersonFieldsProps) {
  return (
    <>
      <FormTextField
        name="firstName"
        next="lastName"
        label={t('person.firstName')}
        autoComplete={forChild ? 'off' : 'given-name'}
        {...NAME}
      />
      <FormTextField
        name="lastName"
        next="birthDate"
        label={t('person.lastName')}
        autoComplete={forChild ? 'off' : 'family-name'}
        {...NAME}
      />
      <FormTextField
        name="birthDate"
        next="phone"
        label={t('person.birthDate')}
        hint={t('person.birthDateHint')}
        inputMode="decimal"
        textContentType={forChild ? 'none' : 'birthdate'}
      />
      {underBirthDate}
      <PhoneField />
    </>
  );
}
