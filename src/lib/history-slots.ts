import { HOUR_MS, MINUTE_MS } from '@balise/contract/geneva-time';
import { type Occupancy } from '@balise/contract/occupancy';

export const HISTORY_HOURS = 3;

const SLOT_MS = 15 * MINUTE_MS;
const SLOT_COUNT = (HISTORY_HOURS * HOUR_MS) / SLOT_MS;

export interface HistorySlot {
  start: number;
  end: number;
  /** The slot's last reading. A gap stays null: nothing is carried over or interpolated. */
  reading: Occupancy | null;
}

export function historySlots(readingsOldestFirst: Occupancy[], now: number): HistorySlot[] {
  const newestFirst = Array.from({ length: SLOT_COUNT }, (_, age): HistorySlot => ({
    start: now - (age + 1) * SLOT_MS,
    end: now - age * SLOT_MS,
    reading: null,
  }));
  for (const reading of readingsOldestFirst) {
    const slot =
      newestFirst[Math.max(0, Math.floor((now - Date.parse(reading.updatedAt)) / SLOT_MS))];
    if (slot) slot.reading = reading;
  }
  return newestFirst.reverse();
}
