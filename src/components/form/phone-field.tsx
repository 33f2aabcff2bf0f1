import { PHONE_COUNTRIES, readPhone } from '@balise/contract/person';
import Phone from 'lucide-react-native/icons/phone';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Fact } from '@/components/ui/fact';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { t } from '@/lib/i18n';
import { type PersonForm } from '@/lib/person-form';

import { errorText } from './error-text';

export function PhoneField() {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<PersonForm, 'phone'>({ name: 'phone' });
  // Read back in full, since a French 06 or 07 number can also be a valid Swiss one.
  const number = readPhone(value.typed, value.country)?.spaced;
  return (
    <>
      <View className="gap-1.5">
        <Text weight="strong">{t('person.country')}</Text>
        <Segmented
          label={t('person.country')}
          options={PHONE_COUNTRIES.map((country) => ({
            value: country,
            label: t(`person.countries.${country}`),
          }))}
          value={value.country}
          onChange={(country) => onChange({ ...value, country })}
        />
      </View>
      <TextField
        ref={ref}
        label={t('person.phone')}
        hint={t('person.phoneHint')}
        error={errorText(fieldState.error)}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        value={value.typed}
        onChangeText={(typed) => onChange({ ...value, typed })}
        onBlur={onBlur}
      />
      {number ? (
        <Fact icon={Phone}>
          {t('person.phoneRead', { number: number.replace(/ /g, '\u00a0') })}
        </Fact>
      ) : null}
    </>
  );
}
