import fc from 'fast-check';

import { ANNOUNCEMENT_STATES, expiryOf, isActive, isFinal, nextState } from '../announcement-state';
import { HOUR_MS } from '../geneva-time';

const EVENTS = ['submit', 'accept', 'fail', 'acknowledge', 'checkIn', 'cancel', 'expire'];
const after = (events, from = 'draft') => events.reduce(nextState, from);

test.each([
  ['submit', 'sending'],
  ['submit accept acknowledge', 'received'],
  ['submit accept acknowledge checkIn', 'arrived'],
  ['submit accept checkIn', 'arrived'],
  ['submit fail', 'failed'],
  ['submit fail submit accept', 'sent'],
  ['submit fail accept', 'sent'],
  ['submit accept fail', 'sent'],
  ['submit accept acknowledge accept', 'received'],
  ['submit accept expire', 'expired'],
  ['submit accept acknowledge expire', 'expired'],
  ['submit expire', 'sending'],
])('%s leads to %s', (events, state) => expect(after(events.split(' '))).toBe(state));

test('three states are active, and each can be cancelled', () => {
  const active = ANNOUNCEMENT_STATES.filter(isActive);
  expect(active).toEqual(['sending', 'sent', 'received']);
  active.forEach((state) => expect(nextState(state, 'cancel')).toBe('cancelled'));
});

test('three states are final, and nothing reopens them', () => {
  const final = ANNOUNCEMENT_STATES.filter(isFinal);
  expect(final).toEqual(['arrived', 'cancelled', 'expired']);
  final.forEach((state) => expect(after(EVENTS, state)).toBe(state));
});

test('events that come twice end as if they came once', () => {
  const property = fc.property(fc.array(fc.constantFrom(...EVENTS)), (events) => {
    const doubled = events.flatMap((event) => [event, event]);
    expect(after(doubled, 'sending')).toBe(after(events, 'sending'));
  });
  fc.assert(property, { seed: 144, numRuns: 1000 });
});

test('a notice expires two hours after its ETA, and lives eight at most', () => {
  expect(expiryOf(0, HOUR_MS)).toBe(3 * HOUR_MS);
  expect(expiryOf(0, 7 * HOUR_MS)).toBe(8 * HOUR_MS);
});
