import { isActive } from '@balise/contract/announcement-state';

import { type Announcement } from '@/models/announcement';
import { type Services } from '@/services/services';

import { getStatusNotification } from './announcement/status-notification';
import { createAnnouncementStore } from './announcement/store';
import { createAssessmentsStore } from './assessments/store';
import { createClockStore } from './clock/store';
import { createRegistration } from './device/registration';
import { createDeviceStore } from './device/store';
import { createPositionStore } from './position/store';
import { createProfileStore } from './profile/store';
import { createSettingsStore } from './settings/store';
import { createVault } from './storage/vault';
import { createWaitsStore } from './waits/store';

const POLL_INTERVAL_MS = 20_000;

export type Stores = ReturnType<typeof createStores>;

/** Touches no service until `start` or an action does, so the first screen waits for nothing. */
export function createStores(services: Services) {
  const { backend, notifications, random } = services;
  const device = createDeviceStore();
  const isOnline = () => device.getState().online;
  const vault = createVault(services, (storageFailed) =>
    device.setState({ ready: true, storageFailed })
  );
  const registration = createRegistration(services, vault);
  const clock = createClockStore(vault);
  const settings = createSettingsStore(notifications, vault);
  const position = createPositionStore(services.location);
  const announcement = createAnnouncementStore({
    backend,
    clock,
    isOnline,
    random,
    registration,
    vault,
  });

  async function catchUp() {
    await announcement.getState().refresh();
    if (!isOnline()) return;
    const { current } = announcement.getState();
    if (current?.status && isActive(current.state)) await registration.register();
    await registration.deleteRetired();
  }

  function onNoticeChange(before: Announcement, after: Announcement) {
    const { notificationsOn, setNotifications } = settings.getState();
    if (!before.status && after.status && isActive(after.state)) {
      // Only now is there anything to be notified of.
      if (notificationsOn) void setNotifications(true);
      void registration.register();
    }
    const notification = notificationsOn && getStatusNotification(before, after);
    if (notification) void notifications.show(notification);
  }

  function start() {
    const subscriptions = [
      backend.onServerTime(clock.getState().learn),
      services.network.watch((online) => device.setState({ online })),
      services.lifecycle.watch((foreground) => device.setState({ foreground })),
      services.push?.onEvent(announcement.getState().takePush),
      device.subscribe(({ online, foreground }, was) => {
        if ((online && !was.online) || (foreground && !was.foreground)) void catchUp();
        if (!foreground && was.foreground) clock.getState().remember();
      }),
      announcement.subscribe(({ current }, { current: before }) => {
        if (current && before?.id === current.id) onNoticeChange(before, current);
      }),
    ];
    const timer = setInterval(catchUp, POLL_INTERVAL_MS);
    void vault.open().then(catchUp);
    return () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
    };
  }

  /** Resolves once the phone is wiped. The server is told then, or as soon as it can be. */
  async function deleteAll() {
    position.setState({ point: null });
    const [erased] = await Promise.all([
      vault.erase(),
      notifications.cancelReminder(),
      notifications.dismissAll(),
    ]);
    void catchUp();
    return erased;
  }

  return {
    device,
    clock,
    assessments: createAssessmentsStore(vault),
    profile: createProfileStore(vault),
    settings,
    waits: createWaitsStore(vault),
    position,
    announcement,
    start,
    deleteAll,
  };
}
