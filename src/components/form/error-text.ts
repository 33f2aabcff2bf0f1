import { type FieldError } from 'react-hook-form';

import { t } from '@/lib/i18n';
import type fr from '@/translations/fr.json';

/** The schemas name a fault by a key under `invalid`. */
export function errorText(error: FieldError | undefined, max?: number): string | undefined {
  return error && t(`invalid.${error.message as keyof typeof fr.invalid}`, { max });
}
