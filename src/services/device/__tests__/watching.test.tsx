import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { createLifecycle } from '../lifecycle';
import { createNetwork } from '../network';

// As on iOS, which says nothing of reachability and so sets off NetInfo's own requests.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

test('the network is followed without any request, and unknown counts as online', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const listener = jest.fn();
  const change = (isConnected) =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });

  const stop = createNetwork().watch(listener);
  await new Promise((resolve) => setTimeout(resolve));
  expect(listener).toHaveBeenLastCalledWith(true);
  listener.mockClear();
  [false, null, true].forEach(change);
  stop();
  change(false);

  expect(listener.mock.calls.flat()).toEqual([false, true, true]);
  expect(fetch).not.toHaveBeenCalled();
});

test('a system prompt over the app does not count as leaving it', () => {
  const listener = jest.fn();
  AppState.currentState = 'background';
  createLifecycle().watch(listener);
  const [, report] = jest.mocked(AppState.addEventListener).mock.lastCall;
  ['active', 'inactive', 'background'].forEach((state) => report(state));
  expect(listener.mock.calls.flat()).toEqual([false, true, true, false]);
});
