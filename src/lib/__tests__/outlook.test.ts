import { outlookFor } from '../outlook';
import { createDepartment, createOccupancy, createSchedule } from './factories';

const department = createDepartment({ schedule: createSchedule('07:00-23:00') });
const parseGenevaTime = (time) => Date.parse(`2027-01-12T${time}+01:00`);

function getOutlook(time, travelMinutes) {
  return outlookFor({ department, travel: { minutes: travelMinutes } }, parseGenevaTime(time));
}

test.each([
  ['11:45', false],
  ['11:44', true],
])('at 12:00, a reading from %s has stale=%s', (time, expected) => {
  const occupancy = createOccupancy(30, parseGenevaTime(time));
  expect(outlookFor({ department, occupancy }, parseGenevaTime('12:00')).stale).toBe(expected);
});

test('a department that closes during the journey is closed on arrival', () => {
  expect(getOutlook('22:45', 15).closure).toEqual({
    already: false,
    reopens: { date: '2027-01-13', time: '07:00' },
  });
});

test('a department that opens during the journey is open', () => {
  expect(getOutlook('06:45', 15).closure).toBeNull();
});

test.each([
  ['21:40', false],
  ['21:50', true],
])('leaving at %s for a 15 minute journey gives closesSoon=%s', (time, expected) => {
  expect(getOutlook(time, 15).closesSoon).toBe(expected);
});
