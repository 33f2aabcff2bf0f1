import { type TravelMode } from '@balise/contract/travel';
import { createStore } from 'zustand/vanilla';

import { type Notifications } from '@/services/notifications';

import { type Stored } from '../storage/directory';
import { mirror } from '../storage/mirror';
import { type Vault } from '../storage/vault';

type Settings = Stored['settings'];

interface SettingsState extends Settings {
  /** False if the system refuses the permission: the setting is then off. */
  setNotifications(on: boolean): Promise<boolean>;
  setTravelMode(mode: TravelMode): void;
}

const DEFAULTS: Settings = { notificationsOn: true, travelMode: 'car' };

export function createSettingsStore(notifications: Notifications, vault: Vault) {
  return createStore<SettingsState>((set) => {
    const change = mirror(vault, 'settings', DEFAULTS, set);
    return {
      ...DEFAULTS,
      async setNotifications(on) {
        change({ notificationsOn: on });
        if (!on) {
          await notifications.cancelReminder();
          return true;
        }
        const granted = await notifications.requestPermission();
        if (!granted) change({ notificationsOn: false });
        return granted;
      },
      setTravelMode: (travelMode) => change({ travelMode }),
    };
  });
}
