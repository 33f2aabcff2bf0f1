import { HOUR_MS, MINUTE_MS } from './geneva-time';

export const SERVER_STATES = ['sent', 'received', 'arrived', 'cancelled', 'expired'] as const;
export const ANNOUNCEMENT_STATES = ['draft', 'sending', 'failed', ...SERVER_STATES] as const;
export type AnnouncementState = (typeof ANNOUNCEMENT_STATES)[number];

export type AnnouncementEvent =
  'submit' | 'accept' | 'fail' | 'acknowledge' | 'checkIn' | 'cancel' | 'expire';

const GRACE_AFTER_ETA_MS = 120 * MINUTE_MS;
const MAX_LIFETIME_MS = 8 * HOUR_MS;

type Moves = Partial<Record<AnnouncementEvent, AnnouncementState>>;

const TRANSITIONS: Record<AnnouncementState, Moves> = {
  draft: { submit: 'sending' },
  sending: { accept: 'sent', fail: 'failed', cancel: 'cancelled' },
  failed: { submit: 'sending', accept: 'sent', cancel: 'cancelled' },
  // Checking a patient in also acknowledges the notice.
  sent: { acknowledge: 'received', checkIn: 'arrived', cancel: 'cancelled', expire: 'expired' },
  received: { checkIn: 'arrived', cancel: 'cancelled', expire: 'expired' },
  arrived: {},
  cancelled: {},
  expired: {},
};

/** An event that does not apply changes nothing, so every event is safe to repeat. */
export function nextState(state: AnnouncementState, event: AnnouncementEvent): AnnouncementState {
  return TRANSITIONS[state][event] ?? state;
}

export function isActive(state: AnnouncementState): boolean {
  return state === 'sending' || state === 'sent' || state === 'received';
}

export function isFinal(state: AnnouncementState): boolean {
  return Object.keys(TRANSITIONS[state]).length === 0;
}

export function expiryOf(sentAt: number, expectedAt: number): number {
  return Math.min(expectedAt + GRACE_AFTER_ETA_MS, sentAt + MAX_LIFETIME_MS);
}
