import { useController, useFormContext } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

import { errorText } from './error-text';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** The field that the keyboard's return key moves to. */
  next?: string;
  /** Named in the error. Text is never cut short as it is typed. */
  limit?: number;
}

export function FormTextField({ name, next, limit, ...props }: FormTextFieldProps) {
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  const onward = next
    ? ({
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(next),
      } as const)
    : {};
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={errorText(fieldState.error, limit)}
      {...onward}
      {...props}
    />
  );
}
