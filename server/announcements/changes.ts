import {
  type AnnouncementEvent,
  expiryOf,
  isFinal,
  nextState,
} from '@balise/contract/announcement-state';
import { MINUTE_MS } from '@balise/contract/geneva-time';

import { type AnnouncementRow, type MessageKind } from '../database/tables';
import { ProblemError } from '../http/problem';

// Each new arrival time is a message to the hospital.
const MAX_REVISIONS = 50;

export interface Change {
  columns: Partial<AnnouncementRow>;
  /** What the hospital must be told. It knows what its own staff did. */
  message?: MessageKind;
}

/** Says what becomes of a notice, or null if nothing does. */
export type Rule = (row: AnnouncementRow, now: number) => Change | null;

export function onEvent(event: AnnouncementEvent): Rule {
  return (row, now) => {
    const state = nextState(row.state, event) as AnnouncementRow['state'];
    if (state === row.state) return null;
    const columns = { state, ended_at: isFinal(state) ? new Date(now) : null };
    return state === 'received' || state === 'arrived'
      ? { columns: { ...columns, received_at: row.received_at ?? new Date(now) } }
      : { columns, message: 'cancel' };
  };
}

export function isOverdue(row: AnnouncementRow, now: number): boolean {
  return row.ended_at === null && row.expires_at.getTime() <= now;
}

/** A notice ends at its expiry, however much later that is noticed. */
export const expireIfOverdue: Rule = (row, now) =>
  isOverdue(row, now) ? onEvent('expire')(row, row.expires_at.getTime()) : null;

export function arriveIn(etaMinutes: number): Rule {
  return ({ details, ended_at, revision, sent_at }, now) => {
    if (ended_at || !details) return null;
    if (revision >= MAX_REVISIONS) {
      throw new ProblemError('rate_limited', `A notice changes at most ${MAX_REVISIONS} times.`);
    }
    const expectedAt = now + etaMinutes * MINUTE_MS;
    const expiresAt = expiryOf(sent_at.getTime(), expectedAt);
    if (expectedAt > expiresAt) {
      throw new ProblemError(
        'invalid_request',
        'body/etaMinutes is past the end of this notice’s life. Cancel it and send a new one.'
      );
    }
    const times = { expected_at: new Date(expectedAt), expires_at: new Date(expiresAt) };
    return { columns: { ...times, details: { ...details, etaMinutes } }, message: 'update' };
  };
}
