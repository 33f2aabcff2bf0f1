import { type Announcement } from '@/models/announcement';

/** The state as the patient must read it: a notice that the hospital never got is not "sent". */
export function stageOf({ state, status }: Announcement) {
  const undelivered = status?.delivery === 'stuck' || status?.delivery === 'rejected';
  return state === 'sent' && undelivered ? 'undelivered' : state;
}
