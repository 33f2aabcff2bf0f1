import fr from '@/translations/fr.json';

import { announceFormSchema } from '../announce-form';

const NOW = Date.parse('2027-01-07T23:30:00Z');
const VALID_VALUES = {
  firstName: 'Zoé',
  lastName: 'Müller',
  birthDate: '3.2.1990',
  phone: { country: 'CH', typed: '079 123 45 67' },
  eta: '20',
  note: '',
  remember: false,
  consent: true,
};

function parseForm(overrides, expectedAge = { patientType: 'adult' }) {
  return announceFormSchema(NOW, expectedAge).safeParse({ ...VALID_VALUES, ...overrides });
}

test.each([
  ['CH', '079 123 45 67', '+41791234567'],
  ['CH', '0041 79 123 45 67', '+41791234567'],
  ['CH', '+41 (0)79 123-45-67', '+41791234567'],
  ['CH', '+33 6 12 34 56 78', '+33612345678'],
  ['FR', '06.12.34.56.78', '+33612345678'],
  ['FR', '06\u202f12\u202f34\u202f56\u202f78', '+33612345678'],
  ['FR', '07 81 23 45 67', '+33781234567'],
  ['CH', '07 81 23 45 67', '+41781234567'],
])('with country %s, phone %j is %s', (country, typed, expected) => {
  expect(parseForm({ phone: { country, typed } }).data.phone).toBe(expected);
});

test.each([
  ['0', 0],
  ['20 min', 20],
  ['1 h', 60],
  ['1H30', 90],
  ['240', 240],
])('ETA %j is %i minutes', (eta, expected) => {
  expect(parseForm({ eta }).data.eta).toBe(expected);
});

test.each(['李', 'محمد', 'O’Brien-Müller'])('last name %s is accepted', (lastName) => {
  expect(parseForm({ lastName }).data.lastName).toBe(lastName);
});

test('a baby born today in Geneva is accepted before midnight UTC', () => {
  const result = parseForm({ birthDate: '8.1.2027' }, { patientType: 'child', ageBand: '0-1' });
  expect(result.data.birthDate).toBe('2027-01-08');
});

test.each([
  [{ firstName: '  ' }, 'required'],
  [{ lastName: 'x'.repeat(51) }, 'too_long'],
  [{ lastName: 'a\u0000b' }, 'unprintable'],
  [{ birthDate: '' }, 'required'],
  [{ birthDate: '9.1.2027' }, 'birth_date_future'],
  [{ birthDate: '7.1.1907' }, 'birth_date_too_old'],
  [{ birthDate: '9.1.2011' }, 'birth_date_outside_band'],
  [{ phone: { country: 'CH', typed: '079 123' } }, 'phone_invalid'],
  [{ eta: '' }, 'eta_invalid'],
  [{ eta: '241' }, 'eta_invalid'],
  [{ eta: '14:30' }, 'eta_invalid'],
  [{ note: 'x'.repeat(301) }, 'too_long'],
  [{ consent: false }, 'consent_missing'],
])('invalid input %# is rejected with a translated message', (overrides, expectedKey) => {
  const [issue] = parseForm(overrides).error.issues;
  expect(issue).toMatchObject({ path: Object.keys(overrides), message: expectedKey });
  expect(fr.invalid).toHaveProperty(expectedKey);
});
