import { t } from '@/lib/i18n';
import { type Announcement } from '@/models/announcement';
import { type Message } from '@/services/notifications';

function headlineOf({ state, status }: Announcement) {
  if (state === 'received' || state === 'arrived' || state === 'expired') return state;
  const undelivered = status?.delivery === 'stuck' || status?.delivery === 'rejected';
  return state === 'sent' && undelivered ? 'undelivered' : null;
}

/** What to tell the user about a change, if anything. It names no patient, symptom or department. */
export function newsOf(before: Announcement, after: Announcement): Message | null {
  const headline = headlineOf(after);
  if (!headline || headline === headlineOf(before) || before.state === 'cancelled') return null;
  return { title: t(`notifications.${headline}.title`), body: t(`notifications.${headline}.body`) };
}
