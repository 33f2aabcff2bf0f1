import { type AnnouncementStatus } from '@balise/contract/announcement';
import { type AnnouncementEvent } from '@balise/contract/announcement-state';
import { type Department } from '@balise/contract/department';
import { MINUTE_MS } from '@balise/contract/geneva-time';
import { type Occupancy } from '@balise/contract/occupancy';
import { type ProblemCode } from '@balise/contract/problem';

import { type Backend, BackendError } from '@/api/backend';

import { type LocalPushChannel } from './local-push-channel';
import { createNoticeDesk } from './notice-desk';
import { gridRoute, matchAddresses } from './simple-travel';

const HISTORY_STEP_MINUTES = 15;

/** Read at each call, so a test may change them as it goes. */
export interface StandInSettings {
  departments: Department[];
  /** A department without a reading has no known wait. */
  readings: Omit<Occupancy, 'updatedAt'>[];
  readingAgeMinutes: number;
  /** Holds back each reply. The call itself takes effect at once, as on a slow line. */
  delayMs: number;
  /** Refuses notices with this code. */
  refusal: ProblemCode | null;
  offline: boolean;
  now(): number;
}

export function createStandInBackend(
  options: Partial<StandInSettings> & Pick<StandInSettings, 'departments'>,
  push?: LocalPushChannel
) {
  const settings: StandInSettings = {
    readings: [],
    readingAgeMinutes: 2,
    delayMs: 0,
    refusal: null,
    offline: false,
    now: () => Date.now(),
    ...options,
  };
  const desk = createNoticeDesk(
    () => settings.departments,
    () => settings.now()
  );
  const cancels: string[] = [];
  const devices = new Map<string, { secret: string; pushToken: string }>();
  const timeListeners = new Set<(serverTime: number) => void>();

  async function answer<T>(act: () => T): Promise<T> {
    if (settings.offline) throw new BackendError('no_answer');
    try {
      return act();
    } finally {
      if (settings.delayMs > 0) await new Promise((done) => setTimeout(done, settings.delayMs));
      timeListeners.forEach((listener) => listener(settings.now()));
    }
  }

  function readingsAt(minutesEarlier: number): Occupancy[] {
    const age = (settings.readingAgeMinutes + minutesEarlier) * MINUTE_MS;
    const updatedAt = new Date(settings.now() - age).toISOString();
    return settings.readings.map((reading) => ({ ...reading, updatedAt }));
  }

  function history(id: string, hours: number) {
    if (!settings.departments.some((known) => known.id === id)) throw new BackendError('not_found');
    const length = (hours * 60) / HISTORY_STEP_MINUTES;
    return Array.from({ length }, (_, step) => readingsAt(step * HISTORY_STEP_MINUTES))
      .flat()
      .filter(({ departmentId }) => departmentId === id)
      .reverse();
  }

  function checkOwner(installId: string, secret: string) {
    if ((devices.get(installId)?.secret ?? secret) !== secret) throw new BackendError('not_found');
  }

  const backend: Backend = {
    listDepartments: () => answer(() => settings.departments),
    listOccupancy: () => answer(() => readingsAt(0)),
    readHistory: (id, hours) => answer(() => history(id, hours)),
    findRoute: (from, to, mode) => answer(() => gridRoute(from, to, mode)),
    listTravelTimes: (from, mode) =>
      answer(() =>
        settings.departments.map((department) => {
          const { minutes, meters } = gridRoute(from, department, mode);
          return { departmentId: department.id, minutes, meters };
        })
      ),
    findAddresses: (query) => answer(() => matchAddresses(query)),
    announce: (request, secret) =>
      answer(() => {
        if (settings.refusal) throw new BackendError(settings.refusal);
        return desk.accept(request, secret);
      }),
    readAnnouncement: (id, secret) => answer(() => desk.get(id, secret).status),
    delayAnnouncement: (id, secret, etaMinutes) => answer(() => desk.delay(id, secret, etaMinutes)),
    cancelAnnouncement: (id, secret) =>
      answer(() => {
        cancels.push(id);
        return desk.cancel(id, secret);
      }),
    putDevice: (installId, secret, pushToken) =>
      answer(() => {
        checkOwner(installId, secret);
        devices.set(installId, { secret, pushToken });
      }),
    deleteDevice: (installId, secret) =>
      answer(() => {
        checkOwner(installId, secret);
        devices.delete(installId);
      }),
    onServerTime(listener) {
      timeListeners.add(listener);
      return () => timeListeners.delete(listener);
    },
  };

  function latestNotice() {
    const notice = desk.notices.at(-1);
    if (!notice) throw new Error('No notice has been accepted');
    return notice;
  }

  function staff(event: AnnouncementEvent) {
    const status = desk.move(latestNotice(), event);
    push?.emit(status);
  }

  return {
    ...backend,
    settings,
    notices: desk.notices,
    cancels,
    devices,
    // What the hospital does with the latest notice. Each is pushed, if there is a channel.
    acknowledge: () => staff('acknowledge'),
    checkIn: () => staff('checkIn'),
    setDelivery(delivery: AnnouncementStatus['delivery']) {
      const notice = latestNotice();
      notice.status = { ...notice.status, delivery };
      push?.emit(notice.status);
    },
  };
}
