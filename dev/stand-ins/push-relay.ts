import { isFinal } from '@balise/contract/announcement-state';

import { type Backend, failureOf } from '@/api/backend';

import { createLocalPushChannel } from './local-push-channel';

const POLL_INTERVAL_MS = 2000;

/** Simulates a push provider: polls each announcement on `server` and emits its status. */
export function addLocalPush(server: Backend) {
  const push = createLocalPushChannel();

  function pollStatus(serverId: string, secret: string) {
    const timer = setInterval(async () => {
      try {
        const status = await server.readAnnouncement(serverId, secret);
        push.emit(status);
        if (isFinal(status.state)) clearInterval(timer);
      } catch (error) {
        if (failureOf(error) === 'not_found') clearInterval(timer);
      }
    }, POLL_INTERVAL_MS);
  }

  const announce: Backend['announce'] = async (request, secret, signal) => {
    const status = await server.announce(request, secret, signal);
    pollStatus(status.serverId, secret);
    return status;
  };
  return { push, backend: { ...server, announce } };
}
