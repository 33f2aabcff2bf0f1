import { aDepartment } from '../../../test/support/test-server';
import { checkDepartments, readDepartmentFile } from '../department-file';

const RECORD = aDepartment();
const weekly = Object.fromEntries(
  ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((day) => [day, ['08:00-19:00']])
);
const christmas = { date: '2027-12-25', periods: [] };
const check = (fields) => checkDepartments([{ ...RECORD, ...fields }])[0];

test.each(['022 372 33 11', '0041 22 372 33 11', '+41 (0)22 372.33.11'])('reads %s', (phone) => {
  expect(check({ phone }).phone).toBe('+41223723311');
});

test.each(['24H/24', '24/7', '24 h sur 24', '24h/24, 7j/7'])('%s is always open', (openHours) => {
  expect(check({ openHours }).schedule).toBeUndefined();
});

test.each([
  [{ openHours: '8h-19h' }, /openHours: .*need a "schedule"/],
  [{ openHours: '24h/24 sauf le dimanche' }, /openHours/],
  [{ openHours: undefined }, /openHours/],
  [{ shedule: { weekly } }, /Unrecognized key: "shedule"/],
  [{ schedule: { weekly, exeptions: [] } }, /schedule: Unrecognized key: "exeptions"/],
  [{ schedule: { weekly: { ...weekly, sun: undefined } } }, /schedule.weekly.sun/],
  [{ schedule: { weekly, exceptions: [{ ...christmas, until: '2028-01-02' }] } }, /"until"/],
  [{ schedule: { weekly, exceptions: [christmas, christmas] } }, /one exception a date/],
  [{ phone: '372 33' }, /Department 1 \(hug-adult\): phone/],
  [{ lat: 6.147, lng: 46.1926 }, /swapped/],
])('refuses %j', (fields, cause) => {
  expect(() => check(fields)).toThrow(cause);
});

test('refuses a duplicate id, and anything but an array', () => {
  expect(() => checkDepartments([RECORD, RECORD])).toThrow('2 (hug-adult): duplicate id');
  expect(() => checkDepartments(RECORD)).toThrow('Expected a JSON array');
});

test('a byte-order mark and decomposed accents change nothing; another encoding is refused', () => {
  const text = JSON.stringify([RECORD]);
  expect(readDepartmentFile(Buffer.from(`\ufeff${text.normalize('NFD')}`))).toEqual([check({})]);
  expect(() => readDepartmentFile(Buffer.from(text, 'latin1'))).toThrow('UTF-8');
});
