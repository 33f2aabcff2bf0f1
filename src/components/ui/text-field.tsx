import { type Ref, useId } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { t } from '@/lib/i18n';
import { INPUT_FONT } from '@/lib/type-scale';

import { FieldError } from './field-error';
import { Text } from './text';
import { variants } from './variants';

const inputClasses = variants({
  base: 'rounded-xl bg-card px-3 py-3 font-regular text-input text-ink web:outline-2 web:outline-offset-1 web:outline-primary web:focus:outline',
  variants: {
    invalid: { true: 'border-2 border-caution', false: 'border border-outline' },
    multiline: { true: 'min-h-[104px] align-top', false: 'min-h-[52px]' },
  },
});

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, multiline = false, ...props }: TextFieldProps) {
  const id = useId();
  const described = [hint && `${id}-hint`, error && `${id}-error`].filter(Boolean).join(' ');
  return (
    <View className="gap-1.5">
      <Text weight="strong">{label}</Text>
      {hint ? (
        <Text id={`${id}-hint`} size="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={described || undefined}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={INPUT_FONT.maxScale}
        multiline={multiline}
        // The default label of the button above iOS number pads is in English.
        inputAccessoryViewButtonLabel={t(
          props.returnKeyType === 'next' ? 'common.next' : 'common.ok'
        )}
        className={inputClasses({ invalid: Boolean(error), multiline })}
        {...props}
      />
      {error ? <FieldError id={`${id}-error`} message={error} /> : null}
    </View>
  );
}
