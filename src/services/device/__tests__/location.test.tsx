import { fakeNativeModule } from './native-module';

const native = fakeNativeModule('ExpoLocation', {
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
});
const location = require('../location').createLocation();

const coords = { latitude: 46.2, longitude: 6.14, accuracy: 30 };

afterEach(() => jest.clearAllMocks());

test('reads the permission without a prompt, and asks for the foreground only', async () => {
  native.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  native.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await location.readPermission()).toBe('undetermined');
  expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(await location.requestPermission()).toBe('denied');
});

test('locates without the settings dialog that Android shows by default', async () => {
  native.getCurrentPositionAsync.mockResolvedValue({ coords });
  expect(await location.locate()).toEqual({ lat: 46.2, lng: 6.14 });
  expect(native.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false })
  );
});

test('gives the last known fix with its age, or none', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(90_000);
  native.getLastKnownPositionAsync.mockResolvedValueOnce({ coords, timestamp: 30_000 });
  native.getLastKnownPositionAsync.mockResolvedValueOnce(null);
  expect(await location.readLastFix()).toEqual({ point: { lat: 46.2, lng: 6.14 }, ageMs: 60_000 });
  expect(await location.readLastFix()).toBeNull();
});
