import { useController } from 'react-hook-form';

import { Checkbox } from '@/components/ui/checkbox';
import { moveFocus } from '@/lib/focus';

import { errorText } from './error-text';

interface FormCheckboxProps {
  name: string;
  label: string;
}

export function FormCheckbox({ name, label }: FormCheckboxProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <Checkbox
      ref={(box) => void ref({ focus: () => moveFocus(box) })}
      label={label}
      checked={value}
      onChange={onChange}
      error={errorText(fieldState.error)}
    />
  );
}
