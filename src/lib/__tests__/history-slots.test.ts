import { historySlots } from '../history-slots';
import { createOccupancy } from './factories';

const NOW = Date.parse('2027-01-12T12:00:00Z');

function getSlotWaits(readings) {
  const history = readings.map(({ wait, ageMinutes }) =>
    createOccupancy(wait, NOW - ageMinutes * 60_000)
  );
  return historySlots(history, NOW).map(({ reading }) => reading?.waitMinutes ?? null);
}

test('slots without a reading stay empty', () => {
  const waits = getSlotWaits([
    { wait: 20, ageMinutes: 170 },
    { wait: 50, ageMinutes: 5 },
  ]);
  expect(waits).toEqual([20, ...Array(10).fill(null), 50]);
});

test('a slot holds its latest reading', () => {
  const waits = getSlotWaits([
    { wait: 20, ageMinutes: 10 },
    { wait: 0, ageMinutes: 2 },
  ]);
  expect(waits.at(-1)).toBe(0);
});

test('a reading older than three hours is dropped', () => {
  expect(getSlotWaits([{ wait: 20, ageMinutes: 181 }])).toEqual(Array(12).fill(null));
});

test('a reading newer than `now` goes in the last slot', () => {
  expect(getSlotWaits([{ wait: 20, ageMinutes: -0.1 }]).at(-1)).toBe(20);
});
