import { type Backend } from '@/api/backend';

import { type Lifecycle } from './lifecycle';
import { type Linking } from './linking';
import { type Location } from './location';
import { type MapComponent } from './map';
import { type Network } from './network';
import { type Notifications } from './notifications';
import { type PushChannel } from './push-channel';
import { type Random } from './random';
import { type LocalStorage, type SecureStorage } from './storage';

export interface DeviceServices {
  linking: Linking;
  location: Location;
  notifications: Notifications;
  network: Network;
  lifecycle: Lifecycle;
  localStorage: LocalStorage;
  secureStorage: SecureStorage;
  random: Random;
}

/** Everything outside the app's own logic. An entry builds these and hands them in. */
export interface Services extends DeviceServices {
  backend: Backend;
  push?: PushChannel;
  Map: MapComponent;
}
