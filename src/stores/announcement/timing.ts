import { expiryOf } from '@balise/contract/announcement-state';
import { MINUTE_MS } from '@balise/contract/geneva-time';

import { type Announcement } from '@/models/announcement';

const plannedArrival = (notice: Announcement) =>
  Date.parse(notice.createdAt) + notice.etaMinutes * MINUTE_MS;

/**
 * A retry keeps the arrival time that the user agreed to. Once that has passed they evidently left
 * later, and the whole trip counts from now.
 */
export function minutesToArrival(notice: Announcement, now: number): number {
  const left = Math.round((plannedArrival(notice) - now) / MINUTE_MS);
  return left > 0 ? Math.min(left, notice.etaMinutes) : notice.etaMinutes;
}

/** A notice that failed lapses when it would have expired, had it gone through. */
export function lapsesAt(notice: Announcement): number {
  return notice.status
    ? Date.parse(notice.status.expiresAt)
    : expiryOf(Date.parse(notice.createdAt), plannedArrival(notice));
}
