import { type AnnouncementStatus } from '@balise/contract/announcement';
import { isFinal, nextState } from '@balise/contract/announcement-state';

import { type Announcement, type Ledger } from '@/models/announcement';

type Notice = NonNullable<Ledger['current']>;

/** Each names its notice, so that a late reply cannot touch the next one. */
export type LedgerEvent = { id: string } & (
  | { type: 'answered'; status: AnnouncementStatus }
  | { type: 'delayed'; status: AnnouncementStatus; etaMinutes: number }
  | { type: 'failed'; failure: Announcement['failure'] }
  | { type: 'retried' | 'cancelled' | 'cancelAccepted' | 'redated' | 'lapsed' | 'dismissed' }
);

export const EMPTY_LEDGER: Ledger = { current: null, owedCancel: null };

/** While an earlier cancel is owed, the current notice has never left the phone and needs none. */
function cancelToOwe({ current, owedCancel }: Ledger): Ledger['owedCancel'] {
  if (owedCancel || !current || isFinal(current.state)) return owedCancel;
  return { id: current.id, secret: current.secret };
}

/** Forgets the notice, and owes its cancel if the hospital may still expect the patient. */
export function withoutNotice(ledger: Ledger): Ledger {
  return { current: null, owedCancel: cancelToOwe(ledger) };
}

function withStatus(notice: Notice, status: AnnouncementStatus): Notice {
  const known = notice.status;
  if (known && status.revision <= known.revision) {
    // Delivery moves on within a revision, so `pending` can only be old news.
    const { revision, delivery } = status;
    const isNews = revision === known.revision && ![known.delivery, 'pending'].includes(delivery);
    return isNews ? { ...notice, status: { ...known, delivery } } : notice;
  }
  // An ended notice never reopens. If it ended on the phone alone, the server says how it did.
  if (known && isFinal(known.state)) return notice;
  if (isFinal(notice.state) && !isFinal(status.state)) return notice;
  return { ...notice, status, state: status.state };
}

export function reduce(ledger: Ledger, event: LedgerEvent, now: string): Ledger {
  const { current, owedCancel } = ledger;
  if (event.type === 'cancelAccepted') {
    return owedCancel?.id === event.id ? { current, owedCancel: null } : ledger;
  }
  if (current?.id !== event.id) return ledger;

  function become(notice: Notice, owed = owedCancel): Ledger {
    if (notice === current) return ledger;
    const erased = isFinal(notice.state) && { patient: null, secret: '' };
    const failure = notice.state === 'failed' ? notice.failure : null;
    return { current: { ...notice, ...erased, failure, updatedAt: now }, owedCancel: owed };
  }

  const after = (move: Parameters<typeof nextState>[1], change?: Partial<Notice>) => {
    const state = nextState(current.state, move);
    return state === current.state ? current : { ...current, ...change, state };
  };

  switch (event.type) {
    case 'answered':
      return become(withStatus(current, event.status));
    case 'delayed':
      return become({ ...withStatus(current, event.status), etaMinutes: event.etaMinutes });
    case 'failed':
      return become(after('fail', { failure: event.failure }));
    case 'retried':
      return become(after('submit'));
    case 'cancelled':
      return become(after('cancel'), cancelToOwe(ledger));
    case 'redated':
      return become({ ...current, createdAt: now });
    case 'lapsed': {
      // The server may hold it for longer, after a send or a delay whose reply was lost.
      const owed = owedCancel ?? { id: current.id, secret: current.secret, silent: true };
      if (current.state === 'failed') return { current: null, owedCancel: owed };
      return become(after('expire'), owed);
    }
    case 'dismissed':
      return isFinal(current.state) ? withoutNotice(ledger) : ledger;
  }
}
