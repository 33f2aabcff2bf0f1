import { readBuildSettings } from '../build-settings';

const API_URL = 'https://balise.example.org';

test('a build is for production unless it says otherwise', () => {
  expect(readBuildSettings({ API_URL }).APP_ENV).toBe('production');
  expect(readBuildSettings({ API_URL, APP_ENV: '' }).APP_ENV).toBe('production');
});

test.each([
  undefined,
  '',
  'http://balise.example.org',
  'http://localhost:3000',
  'balise.example.org',
  'https://',
])('production refuses the server address %p', (address) => {
  expect(() => readBuildSettings({ API_URL: address })).toThrow(/API_URL .*requires HTTPS/);
});

test.each(['https://user:secret@example.org', 'https://example.org?a=1', 'https://example.org/#a'])(
  'refuses %s, which would leak or break every path',
  (address) => {
    expect(() => readBuildSettings({ API_URL: address })).toThrow('API_URL must hold no user');
  }
);

test.each([' https://example.org/api ', 'https://example.org/api/', 'HTTPS://Example.org/api'])(
  'reads %p as the clean address',
  (address) => {
    expect(readBuildSettings({ API_URL: address }).API_URL).toBe('https://example.org/api');
  }
);

test('development needs no setting, and takes a cleartext address', () => {
  expect(readBuildSettings({ APP_ENV: 'development' }).API_URL).toBeUndefined();
  expect(
    readBuildSettings({ APP_ENV: 'development', API_URL: 'http://localhost:3000' }).API_URL
  ).toBe('http://localhost:3000');
});

test('an empty key is no key', () => {
  expect(
    readBuildSettings({ API_URL, GOOGLE_MAPS_IOS_KEY: ' ' }).GOOGLE_MAPS_IOS_KEY
  ).toBeUndefined();
});

test.each([
  ['APP_ENV', 'prod'],
  ['APP_ID', 'balise'],
  ['BUILD_NUMBER', '1.2'],
  ['GOOGLE_MAPS_IOS_KEY', '"quoted"'],
])('names %s when it is %p', (name, value) => {
  expect(() => readBuildSettings({ API_URL, [name]: value })).toThrow(`${name} must`);
});
