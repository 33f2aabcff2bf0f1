import { readDecimal, readInteger } from '../cells';

test.each(['1200', '1200.0', '1200,0', '1.2E+03', "1'200", '1\u00a0200'])(
  'readInteger reads %j as 1200',
  (text) => {
    expect(readInteger(() => text, 'headway_secs')).toBe(1200);
  }
);

test.each(['1,200', '1.200', '1.000', '12.5', '-1'])('readInteger rejects %j', (text) => {
  expect(() => readInteger(() => text, 'headway_secs')).toThrow(
    `headway_secs "${text}" is not an integer`
  );
});

test.each(['2499351.5', '2499351,5', "2'499'351.5", '2 499 351,5'])(
  'readDecimal reads %j',
  (text) => {
    expect(readDecimal(() => text, 'adr_easting')).toBe(2499351.5);
  }
);

test.each(['2,499,351.5', 'n/a', 'Infinity', "'", ''])('readDecimal rejects %j', (text) => {
  expect(() => readDecimal(() => text, 'adr_easting')).toThrow(
    `adr_easting "${text}" is not a number`
  );
});
