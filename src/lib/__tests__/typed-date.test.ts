import { readTypedDate } from '../typed-date';

test.each([
  '3.2.1990',
  '03/02/1990',
  '03-02-1990',
  '3,2,1990',
  ' 3 2 1990 ',
  '03021990',
  '1990-02-03',
  '3 février 1990',
  '3 FEVRIER 1990',
  '3 févr. 1990',
  'le 3 février 1990',
])('%j is 3 February 1990', (input) => {
  expect(readTypedDate(input)).toEqual({ date: '1990-02-03' });
});

test('the ordinal "1er" is day 1', () => {
  expect(readTypedDate('1er août 2020')).toEqual({ date: '2020-08-01' });
});

test.each([
  ['3.2.90', 'date_short_year'],
  ['030290', 'date_short_year'],
  ['31.2.1990', 'date_impossible'],
  ['2/13/1990', 'date_impossible'],
  ['3 jui 1990', 'date_unreadable'],
  ['février 1990', 'date_unreadable'],
])('%j is rejected as %s', (input, problem) => {
  expect(readTypedDate(input)).toEqual({ problem });
});
