import { type DeviceServices } from '../services';
import { createLifecycle } from './lifecycle';
import { createLinking } from './linking';
import { createLocalStorage } from './local-storage';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createRandom } from './random';
import { createSecureStorage } from './secure-storage';

/** Calls no native module: each is first reached when its service is used. */
export function createDeviceServices(): DeviceServices {
  return {
    linking: createLinking(),
    location: createLocation(),
    notifications: createNotifications(),
    network: createNetwork(),
    lifecycle: createLifecycle(),
    localStorage: createLocalStorage(),
    secureStorage: createSecureStorage(),
    random: createRandom(),
  };
}
