import { readSettings } from '../settings';

const DATABASE_URL = 'postgres://balise:hunter2@localhost/balise';

test('the defaults listen on loopback and trust no proxy, also when left empty', () => {
  expect(readSettings({ DATABASE_URL, HOST: '', PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: [],
  });
});

test('proxies are a list of addresses and ranges', () => {
  const { TRUSTED_PROXIES } = readSettings({ DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });
  expect(TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://balise:hunter2@localhost'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['NOTICES_PER_HOUR_PER_INSTALL', '0'],
])('%s=%s is refused by name, with no password shown', (name, value) => {
  const read = () => readSettings({ DATABASE_URL, [name]: value });
  expect(read).toThrow(name);
  expect(read).not.toThrow('hunter2');
});
