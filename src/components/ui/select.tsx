import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/use-palette';
import { t } from '@/lib/i18n';
import { PALETTES } from '@/lib/palette';
import { INPUT_FONT } from '@/lib/type-scale';

import { Heading } from './heading';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Pressable } from './pressable';
import { Text } from './text';

interface Option<Value> {
  value: Value;
  label: string;
}

interface SelectProps<Value> {
  label: string;
  placeholder: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `find` gives the options that suit what was typed, best first and never none. */
  search?: { placeholder: string; find: (typed: string) => Option<Value>[] };
}

const SCRIM = `${PALETTES.dark.ground}b3`;
const MAX_SEARCH_LENGTH = 100;

/** Opens as a sheet: a list that hangs from the field has no room left beside a keyboard. */
export function Select<Value extends string>({
  label,
  placeholder,
  options,
  value,
  onChange,
  search,
}: SelectProps<Value>) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;

  const renderField = () => (
    <View className="min-h-[52px] flex-row items-center gap-2 rounded-xl border border-outline bg-card px-3 py-2.5">
      <Text tone={chosen ? 'ink' : 'muted'} className="flex-1">
        {shown}
      </Text>
      <Icon as={ChevronDown} size={24} />
    </View>
  );

  const renderHeader = (close: () => void) => (
    <View className="flex-row items-center gap-1 border-b border-border py-3 pl-4 pr-1">
      {search ? (
        <TextInput
          role="searchbox"
          aria-label={search.placeholder}
          placeholder={search.placeholder}
          placeholderTextColor={palette.muted}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={INPUT_FONT.maxScale}
          className="min-h-12 min-w-0 flex-1 rounded-xl border border-outline bg-ground px-3 font-regular text-input text-ink web:outline-2 web:outline-offset-1 web:outline-primary web:focus:outline"
        />
      ) : (
        <Heading size="bar" weight="strong" className="flex-1">
          {label}
        </Heading>
      )}
      <IconButton icon={X} label={t('select.close')} onPress={close} />
    </View>
  );

  return (
    <View className="gap-1.5">
      <Text aria-hidden weight="strong">
        {label}
      </Text>
      <Dropdown
        mode="modal"
        data={search && typed.trim() ? search.find(typed) : options}
        listKey={typed}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: Option<Value>) => onChange(option.value)}
        onBlur={() => setTyped('')}
        accessibilityLabel={label}
        touchable={Pressable}
        fieldProps={{ 'aria-label': `${label}, ${shown}`, className: 'rounded-xl' }}
        itemProps={(selected) => ({
          role: 'radio',
          'aria-checked': selected,
          className: 'rounded-xl',
        })}
        flatListProps={{
          role: 'radiogroup',
          accessibilityLabel: label,
          initialNumToRender: options.length,
          // A browser takes any scroll for a drag, and would drop the focus while someone types.
          keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
          contentContainerStyle: styles.list,
        }}
        renderField={renderField}
        renderHeader={renderHeader}
        renderItem={renderOption}
        autoScroll={false}
        dropdownPosition="bottom"
        activeColor={palette['primary-soft']}
        backgroundColor={SCRIM}
        itemContainerStyle={styles.option}
        containerStyle={[
          styles.sheet,
          {
            backgroundColor: palette.card,
            borderColor: palette.border,
            paddingBottom: insets.bottom,
          },
          // At a fixed height, the search field stays put while the list shortens.
          search ? { height: styles.sheet.maxHeight } : null,
        ]}
      />
    </View>
  );
}

function renderOption({ label }: Option<string>, selected = false) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 px-2 py-2.5">
      <Text
        weight={selected ? 'strong' : 'regular'}
        tone={selected ? 'primary' : 'ink'}
        className="flex-1"
      >
        {label}
      </Text>
      {selected ? <Icon as={Check} tone="primary" size={24} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '88%',
    marginTop: 'auto',
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
  },
  list: { padding: 8 },
  option: { borderRadius: 12 },
});
