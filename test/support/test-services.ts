import { randomBytes, randomUUID } from 'node:crypto';

import { type Point, type TravelMode } from '@balise/contract/travel';

import { type LocationPermission } from '@/services/location';
import { type Message } from '@/services/notifications';
import { type Services } from '@/services/services';

import { createLocalPushChannel } from '../../dev/stand-ins/local-push-channel';
import { createStandInBackend, type StandInSettings } from '../../dev/stand-ins/stand-in-backend';
import { DEPARTMENTS, READINGS } from './test-departments';
import { createTestStorage } from './test-storage';

/** What the phone and its user do. Each is read when needed, so a test may change it as it goes. */
const PHONE = {
  locationPermission: 'undetermined' as LocationPermission,
  /** The user's answers to the system's prompts. */
  allowsLocation: true,
  allowsNotifications: true,
  /** Null while location is switched off. */
  position: { lat: 46.21, lng: 6.142 } as Point | null,
  canOpenLinks: true,
};

function createSwitch() {
  const listeners = new Set<(on: boolean) => void>();
  let isOn = true;
  return {
    set(on: boolean) {
      isOn = on;
      listeners.forEach((listener) => listener(on));
    },
    watch(listener: (on: boolean) => void) {
      listeners.add(listener);
      listener(isOn);
      return () => listeners.delete(listener);
    },
  };
}

interface Options extends Partial<typeof PHONE>, Partial<Pick<Services, 'Map'>> {
  backend?: Partial<StandInSettings>;
  withPush?: boolean;
}

/** Services in memory around the backend stand-in, and the handles that steer and inspect them. */
export function createTestServices({
  backend: settings,
  withPush = true,
  Map = () => null,
  ...phoneOverrides
}: Options = {}) {
  const phone = {
    ...PHONE,
    ...phoneOverrides,
    prompts: [] as ('location' | 'notifications')[],
    calls: [] as string[],
    texts: [] as string[],
    mapsOpened: [] as { name: string; mode: TravelMode }[],
    settingsOpened: 0,
    notifications: [] as Message[],
    reminder: null as (Message & { afterSeconds: number }) | null,
  };
  const push = createLocalPushChannel();
  const backend = createStandInBackend(
    { departments: DEPARTMENTS, readings: READINGS, ...settings },
    push
  );
  const { storage, ...storages } = createTestStorage();
  const network = createSwitch();
  const lifecycle = createSwitch();

  const attempt = async (allowed: boolean, effect: () => unknown) => {
    if (allowed) effect();
    return allowed;
  };

  async function requestNotifications() {
    if (!phone.prompts.includes('notifications')) phone.prompts.push('notifications');
    return phone.allowsNotifications;
  }

  const services: Services = {
    ...storages,
    backend,
    push: withPush ? push : undefined,
    Map,
    network,
    lifecycle,
    random: { uuid: () => randomUUID(), secret: () => randomBytes(24).toString('base64') },
    linking: {
      call: (number) => attempt(phone.canOpenLinks, () => phone.calls.push(number)),
      text: (number) => attempt(phone.canOpenLinks, () => phone.texts.push(number)),
      openMaps: ({ name }, mode) =>
        attempt(phone.canOpenLinks, () => phone.mapsOpened.push({ name, mode })),
      openSettings: () => attempt(phone.canOpenLinks, () => (phone.settingsOpened += 1)),
    },
    location: {
      readPermission: async () => phone.locationPermission,
      async requestPermission() {
        if (phone.locationPermission !== 'undetermined') return phone.locationPermission;
        phone.prompts.push('location');
        return (phone.locationPermission = phone.allowsLocation ? 'granted' : 'denied');
      },
      readLastFix: async () => null,
      locate: async () => phone.position ?? Promise.reject(new Error('Location is off')),
    },
    notifications: {
      requestPermission: requestNotifications,
      show: (message) =>
        attempt(phone.allowsNotifications, () => phone.notifications.push(message)),
      remind: async (message, afterSeconds) =>
        attempt(
          await requestNotifications(),
          () => (phone.reminder = { ...message, afterSeconds })
        ),
      cancelReminder: () => attempt(true, () => (phone.reminder = null)),
      dismissAll: () => attempt(true, () => phone.notifications.splice(0)),
    },
  };

  function setOnline(online: boolean) {
    backend.settings.offline = !online;
    network.set(online);
  }

  return { services, backend, push, phone, storage, setOnline, setForeground: lifecycle.set };
}
