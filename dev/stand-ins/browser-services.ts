import { createLifecycle } from '@/services/device/lifecycle';
import { createLocation } from '@/services/device/location';
import { createRandom } from '@/services/device/random';
import { type Network } from '@/services/network';
import { type DeviceServices } from '@/services/services';

const yes = async () => true;
const no = async () => false;

/** A corner of the page's own storage, in clear: a browser has no keychain to hold a key. */
function area(prefix: string) {
  return {
    get: (key: string) => window.localStorage.getItem(prefix + key),
    set: (key: string, value: string) => window.localStorage.setItem(prefix + key, value),
    remove: (key: string) => window.localStorage.removeItem(prefix + key),
    reset() {
      const keys = Object.keys(window.localStorage).filter((key) => key.startsWith(prefix));
      keys.forEach((key) => window.localStorage.removeItem(key));
    },
  };
}

async function isServerReachable(): Promise<boolean> {
  const response = await fetch('/api/health').catch(() => null);
  return response?.status === 200;
}

const network: Network = {
  watch(listener) {
    const report = () => listener(navigator.onLine);
    const watching = new AbortController();
    window.addEventListener('online', report, { signal: watching.signal });
    window.addEventListener('offline', report, { signal: watching.signal });
    report();
    // navigator.onLine is false on a computer with no network, even if localhost is reachable.
    if (!navigator.onLine) void isServerReachable().then(listener);
    return () => watching.abort();
  },
};

/** A device that cannot call or open another app, and accepts notifications without showing them. */
export function createBrowserServices(): DeviceServices {
  const secure = area('balise.secure.');
  return {
    linking: { call: no, text: no, openMaps: no, openSettings: no },
    location: createLocation(),
    notifications: {
      requestPermission: yes,
      show: yes,
      remind: yes,
      cancelReminder: yes,
      dismissAll: yes,
    },
    network,
    lifecycle: createLifecycle(),
    localStorage: { ...area('balise.local.'), exists: () => true, open: () => undefined },
    secureStorage: {
      get: async (key) => secure.get(key),
      set: async (key, value) => secure.set(key, value),
      remove: async (key) => secure.remove(key),
    },
    random: createRandom(),
  };
}
