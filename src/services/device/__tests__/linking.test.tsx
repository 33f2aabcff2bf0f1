import { Linking, Platform } from 'react-native';

import { createLinking } from '../linking';

const linking = createLinking();
const openURL = jest.mocked(Linking.openURL);
const canOpenURL = jest.mocked(Linking.canOpenURL);
const place = { lat: 46.1926, lng: 6.147, name: 'Hôpital (enfants) & co' };

beforeEach(() => {
  openURL.mockReset().mockResolvedValue(true);
  // What Android 11 answers for any scheme that the manifest does not list.
  canOpenURL.mockReset().mockResolvedValue(false);
});

test('calls and texts without asking whether it can', async () => {
  expect(await linking.call('144')).toBe(true);
  expect(await linking.call('+41 22 372 33 11')).toBe(true);
  expect(await linking.text('114')).toBe(true);
  expect(openURL.mock.calls).toEqual([['tel:144'], ['tel:+41223723311'], ['sms:114']]);
});

test('says so when the device has no app for the job', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  expect(await linking.call('144')).toBe(false);
  expect(await linking.text('114')).toBe(false);
  expect(await linking.openMaps(place, 'car')).toBe(false);
});

test('says so on the iOS simulator, which resolves with false', async () => {
  openURL.mockResolvedValue(false);
  canOpenURL.mockRejectedValue(new Error('Add tel to LSApplicationQueriesSchemes'));
  expect(await linking.call('144')).toBe(false);
});

test('does not take a declined iOS call prompt for a device that cannot call', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  canOpenURL.mockResolvedValue(true);
  expect(await linking.call('144')).toBe(Platform.OS === 'ios');
});

test('opens the platform’s own maps link', async () => {
  await linking.openMaps(place, 'transit');
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?daddr=46.1926,6.147&dirflg=r',
      android: 'geo:46.1926,6.147?q=46.1926,6.147(H%C3%B4pital%20%28enfants%29%20%26%20co)',
    })
  );
});

test('opens the system’s settings', async () => {
  expect(await linking.openSettings()).toBe(true);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
