import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Modal, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Select } from '../select';

const OPTIONS = ['Brûlure', 'Fièvre', 'Mal au ventre', 'Autre chose'].map((label, index) =>
  Object.freeze({ value: `complaint-${index}`, label })
);
const LABELS = OPTIONS.map(({ label }) => label);
const SEARCH = { placeholder: 'Chercher', find: () => [OPTIONS[2], OPTIONS[0]] };

function Form({ onChange = jest.fn(), ...props }) {
  const [value, setValue] = useState(null);
  const change = (chosen) => {
    setValue(chosen);
    onChange(chosen);
  };
  return (
    <SafeAreaInsetsContext value={{ top: 20, right: 0, bottom: 0, left: 0 }}>
      <Select
        label="Motif"
        placeholder="Choisir"
        options={OPTIONS}
        value={value}
        onChange={change}
        {...props}
      />
    </SafeAreaInsetsContext>
  );
}

const field = () => screen.getByRole('button', { name: /^Motif, / });
const listed = () => screen.queryAllByRole('radio').map(({ props }) => props.accessibilityLabel);
const type = (text) => fireEvent.changeText(screen.getByLabelText('Chercher'), text);

function open(props = {}) {
  render(<Form {...props} />);
  fireEvent.press(field());
}

function viewsAround({ parent }) {
  if (!parent) return [];
  return typeof parent.type === 'string' ? [parent, ...viewsAround(parent)] : viewsAround(parent);
}

test('opens with nothing chosen', () => {
  open();
  expect(field()).toBeExpanded();
  expect(field()).toHaveAccessibleName('Motif, Choisir');
  expect(listed()).toEqual(LABELS);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a choice closes the list, names the field and is checked next time', () => {
  const onChange = jest.fn();
  open({ onChange });
  fireEvent.press(screen.getByRole('radio', { name: 'Fièvre' }));

  expect(onChange.mock.calls).toEqual([['complaint-1']]);
  expect(field()).toBeCollapsed();
  expect(field()).toHaveAccessibleName('Motif, Fièvre');

  fireEvent.press(field());
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Fièvre');
});

test('lists every option at once, so that a screen reader finds the last', () => {
  open({ options: Array.from({ length: 40 }, (_, n) => ({ value: `${n}`, label: `Motif ${n}` })) });
  expect(listed()).toHaveLength(40);
});

test('shows what the search finds, in its order, though no label holds the word', () => {
  open({ search: SEARCH });
  type('estomac');
  expect(listed()).toEqual(['Mal au ventre', 'Brûlure']);
  type('  ');
  expect(listed()).toEqual(LABELS);
});

test.each([
  ['its button', () => fireEvent.press(screen.getByRole('button', { name: 'Fermer la liste' }))],
  ['Android’s back button', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ['VoiceOver’s escape', () => fireEvent(screen.getByLabelText('Chercher'), 'accessibilityEscape')],
])('%s closes the list, chooses nothing and forgets the search', (_, close) => {
  const onChange = jest.fn();
  open({ onChange, search: SEARCH });
  type('estomac');
  close();
  expect(listed()).toEqual([]);
  expect(onChange).not.toHaveBeenCalled();

  fireEvent.press(field());
  expect(listed()).toEqual(LABELS);
});

test('no accessible view encloses the options, which would hide them from VoiceOver', () => {
  open();
  const around = viewsAround(screen.getByRole('radio', { name: 'Fièvre' }));
  expect(around.filter(({ props }) => props.accessible)).toHaveLength(0);
});

test('the list ends above the keyboard', () => {
  open({ search: SEARCH });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));
  const around = viewsAround(screen.getByRole('radio', { name: 'Fièvre' }));
  expect(around.map(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom)).toContain(260);
});
