import { CONSENT_VERSION } from '@balise/contract/announcement';
import { isFinal } from '@balise/contract/announcement-state';

import { type Backend, BackendError, failureOf, TIMEOUT_MS } from '@/api/backend';

import { type ClockStore } from '../clock/store';
import { withDeadline } from '../deadline';
import { type Registration } from '../device/registration';
import { type Keeper } from './keeper';
import { minutesToArrival } from './timing';

export interface CourierNeeds {
  backend: Backend;
  clock: ClockStore;
  registration: Registration;
}

/** Makes a notice's calls to the server, and records how each one went. None rejects. */
export function createCourier({ backend, clock, registration }: CourierNeeds, keeper: Keeper) {
  let cancelling: { id: string; done: Promise<void> } | null = null;

  async function cancel(id: string, secret: string) {
    try {
      const status = await backend.cancelAnnouncement(id, secret);
      await keeper.record({ type: 'answered', id, status });
      if (isFinal(status.state)) await keeper.record({ type: 'cancelAccepted', id });
    } catch (error) {
      if (failureOf(error) === 'not_found') await keeper.record({ type: 'cancelAccepted', id });
    }
    if (cancelling?.id === id) cancelling = null;
  }

  async function sendOwedCancel() {
    const { owedCancel } = await keeper.read();
    if (!owedCancel) return;
    const { id, secret } = owedCancel;
    if (cancelling?.id !== id) cancelling = { id, done: cancel(id, secret) };
    await cancelling.done;
  }

  async function post(id: string, signal: AbortSignal) {
    await sendOwedCancel();
    const { current, owedCancel, isStored } = await keeper.read();
    if (signal.aborted || current?.id !== id || current.state !== 'sending') return;
    const installId = registration.installId();
    if (owedCancel || !isStored || !installId || !current.patient) {
      throw new BackendError('no_answer');
    }
    const request = {
      ...current.patient,
      id,
      installId,
      departmentId: current.department.id,
      patientType: current.patientType,
      etaMinutes: minutesToArrival(current, clock.getState().now()),
      travelMode: current.travelMode,
      consentVersion: CONSENT_VERSION,
    } as const;
    const status = await backend.announce(request, current.secret, signal);
    await keeper.record({ type: 'answered', id, status });
  }

  /** Asks about a failed notice too: the server may have accepted it after all. */
  async function poll() {
    const { current, owedCancel } = await keeper.read();
    if (!current || owedCancel || current.state === 'sending' || isFinal(current.state)) return;
    const { id, secret, status: known } = current;
    try {
      const status = await backend.readAnnouncement(known?.serverId ?? id, secret);
      await keeper.record({ type: 'answered', id, status });
    } catch (error) {
      if (known && failureOf(error) === 'not_found') await keeper.record({ type: 'lapsed', id });
    }
  }

  return {
    poll,
    sendOwedCancel,

    sendNotice: (id: string) =>
      withDeadline(TIMEOUT_MS, (signal) => post(id, signal)).catch((error) =>
        keeper.record({ type: 'failed', id, failure: failureOf(error) })
      ),

    async sendDelay(etaMinutes: number) {
      const { current } = await keeper.read();
      if (!current?.status || isFinal(current.state)) return false;
      const { id, secret } = current;
      try {
        const status = await backend.delayAnnouncement(current.status.serverId, secret, etaMinutes);
        return await keeper.record({ type: 'delayed', id, status, etaMinutes });
      } catch (error) {
        if (failureOf(error) !== 'no_answer') await poll();
        return false;
      }
    },
  };
}
