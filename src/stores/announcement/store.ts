import { type AnnouncementStatus } from '@balise/contract/announcement';
import { isActive } from '@balise/contract/announcement-state';
import { createStore } from 'zustand/vanilla';

import { type Announcement, type AnnouncementDraft } from '@/models/announcement';
import { type Random } from '@/services/random';

import { type Vault } from '../storage/vault';
import { type CourierNeeds, createCourier } from './courier';
import { createKeeper } from './keeper';
import { lapsesAt } from './timing';

type SendOutcome = 'started' | 'offline' | 'blocked' | 'storage_failed';

/** `send`, `retry` and `cancel` resolve once the change is stored, without waiting for the server. */
interface AnnouncementState {
  /** The latest notice, ended or not, until it is dismissed or replaced. */
  current: Announcement | null;
  /** The server has yet to accept a cancel, be it for a notice that Delete all erased. */
  cancelPending: boolean;
  /** Replaces and cancels a notice that failed. */
  send(draft: AnnouncementDraft): Promise<SendOutcome>;
  retry(): Promise<void>;
  cancel(): Promise<void>;
  delay(etaMinutes: number): Promise<boolean>;
  /** Sends a cancel that is owed and reads the status. Never sends a notice. */
  refresh(): Promise<void>;
  takePush(status: AnnouncementStatus): Promise<void>;
  /** Forgets a notice that has ended. */
  dismiss(): Promise<void>;
}

interface Needs extends CourierNeeds {
  vault: Vault;
  random: Random;
  isOnline(): boolean;
}

const fingerprint = ({ department, patient }: Announcement | AnnouncementDraft) =>
  JSON.stringify([department.id, patient]);

export function createAnnouncementStore(needs: Needs) {
  const { vault, clock, random, isOnline } = needs;
  const now = () => new Date(clock.getState().now()).toISOString();

  return createStore<AnnouncementState>((set, get) => {
    const keeper = createKeeper(vault, now, ({ current, owedCancel }) =>
      set({ current, cancelPending: owedCancel !== null && !owedCancel.silent })
    );
    const courier = createCourier(needs, keeper);

    /** Resolves with the id of the current notice, if the event changed it. */
    async function act(type: 'retried' | 'cancelled' | 'dismissed') {
      const { current } = await keeper.read();
      return current && (await keeper.record({ type, id: current.id })) ? current.id : null;
    }

    async function checkTime() {
      const { current } = await keeper.read();
      if (!current) return;
      const { id, state, createdAt } = current;
      // Dated by a clock that ran ahead, a failed notice would never lapse.
      if (state === 'failed' && createdAt > now()) await keeper.record({ type: 'redated', id });
      const isOver = clock.getState().atLeast() >= lapsesAt(current);
      if (isOver) await keeper.record({ type: 'lapsed', id });
    }

    async function start(draft: AnnouncementDraft): Promise<SendOutcome> {
      const { current } = get();
      if (current && isActive(current.state)) {
        const secondTap =
          current.state === 'sending' && fingerprint(current) === fingerprint(draft);
        return secondTap ? 'started' : 'blocked';
      }
      if (!isOnline()) return 'offline';
      // A whole department, with its schedule, would not fit a secure value.
      const { id, name, phone } = draft.department;
      const notice = {
        ...draft,
        department: { id, name, phone },
        id: random.uuid(),
        secret: random.secret(),
        state: 'sending',
        status: null,
        failure: null,
        createdAt: now(),
        updatedAt: now(),
      } as const;
      if (!(await keeper.replace(notice))) return 'storage_failed';
      void courier.sendNotice(notice.id);
      return 'started';
    }

    return {
      current: null,
      cancelPending: false,
      send: (draft) => vault.run(() => start(draft)),
      async retry() {
        const id = isOnline() ? await act('retried') : null;
        if (id) void courier.sendNotice(id);
      },
      async cancel() {
        await act('cancelled');
        if (isOnline()) void courier.sendOwedCancel();
      },
      delay: async (etaMinutes) => isOnline() && courier.sendDelay(etaMinutes),
      async refresh() {
        if (isOnline()) await courier.sendOwedCancel().then(courier.poll);
        await checkTime();
      },
      async takePush(status) {
        const { current } = await keeper.read();
        if (current?.status?.serverId !== status.serverId) return get().refresh();
        await keeper.record({ type: 'answered', id: current.id, status });
      },
      async dismiss() {
        await act('dismissed');
      },
    };
  });
}
