import { BackendError } from '@/api/backend';
import { logFault } from '@/lib/logger';
import { type Services } from '@/services/services';

import { createQueue } from '../queue';
import { type DeviceReg } from '../storage/directory';
import { type Vault } from '../storage/vault';

function logUnexpected(error: unknown) {
  if (!(error instanceof BackendError)) logFault('reach the push channel', error);
}

export type Registration = ReturnType<typeof createRegistration>;

/** The installation's id, and its push token on the phone and on the server. */
export function createRegistration({ backend, push }: Services, vault: Vault) {
  // In turns, so that a token still on its way to the server cannot outlive its deletion.
  const enqueue = createQueue();
  let device: DeviceReg | null = null;
  let registeredId: string | null = null;
  // In memory only: Delete all leaves no trace of the former installation in storage.
  const retired = new Set<DeviceReg>();

  const write = vault.attach({
    async load(read) {
      device = await read('device');
    },
    forget() {
      if (device?.pushToken) retired.add(device);
      device = null;
      registeredId = null;
      enqueue(() => push?.unregister()).catch(logUnexpected);
    },
  });

  async function register() {
    if (!push || !device || registeredId === device.installId) return;
    const { installId, secret } = device;
    const pushToken = await push.register();
    if (!pushToken) return;
    const kept = await vault.run(() => {
      if (device?.installId !== installId) return false;
      device = { ...device, pushToken };
      return write('device', device);
    });
    if (!kept) return;
    await backend.putDevice(installId, secret, pushToken);
    registeredId = installId;
  }

  async function deleteRetired() {
    for (const former of retired) {
      await backend.deleteDevice(former.installId, former.secret);
      retired.delete(former);
    }
  }

  return {
    installId: () => device?.installId,
    /** Both are safe to repeat, and do nothing once they have succeeded. */
    register: () => enqueue(register).catch(logUnexpected),
    deleteRetired: () => enqueue(deleteRetired).catch(logUnexpected),
  };
}
