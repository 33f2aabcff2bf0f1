import { type AnnouncementStatus } from '@balise/contract/announcement';

import { type PushChannel } from '@/services/push-channel';

export interface LocalPushChannel extends PushChannel {
  /** Null while unregistered. */
  token: string | null;
  emit(status: AnnouncementStatus): void;
}

/** A push channel with no vendor behind it: it emits events on demand. */
export function createLocalPushChannel(): LocalPushChannel {
  const handlers = new Set<(status: AnnouncementStatus) => void>();
  let issued = 0;

  const channel: LocalPushChannel = {
    token: null,
    register: async () => (channel.token ??= `local-push-token-${(issued += 1)}`),
    async unregister() {
      channel.token = null;
    },
    onEvent(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: (status) => handlers.forEach((handler) => handler(status)),
  };
  return channel;
}
