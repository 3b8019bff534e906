import { formatMoney } from '@field-notices/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBirthDate } from '../../src/reference/import/values/birthDates';
import {
  readIdentifier,
  readMicrochip,
  readPlate,
} from '../../src/reference/import/values/identifiers';
import { readCents, readDollars } from '../../src/reference/import/values/readMoney';

const unreadable = (cause: string) => ({ cause: expect.stringContaining(cause) });

test.each([
  ['115', 11500],
  ['0', 0],
  ['79.5', 7950],
  ['$1,234.00', 123400],
  ['1,234', 123400],
  ['A$ 1 234.56', 123456],
  ['19.99 AUD', 1999],
  ['115.0000', 11500],
  ['79,50', 7950],
  ['1.234,50', 123450],
  ['1.234', unreadable('could be thousands')],
  ['39.5180', unreadable('not an amount')],
  ['-50', unreadable('not an amount')],
  ['(50.00)', unreadable('not an amount')],
  ['$', unreadable('not an amount')],
  ['65 / 115', unreadable('not an amount')],
  ['2 penalty units', unreadable('not an amount')],
])('the amount %s', (text, cents) => {
  expect(readDollars(text)).toEqual(cents);
});

test('every amount reads back as it is printed', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000_000), (cents) => readDollars(formatMoney(cents)) === cents),
    { seed: 12 },
  );
});

test('a column of cents takes only whole numbers', () => {
  expect(['11500', '115.50', '$115'].map(readCents)).toEqual([
    11500,
    unreadable('whole'),
    unreadable('whole'),
  ]);
});

test.each([
  '04/03/1980',
  '4/3/1980',
  '4.3.1980',
  '04-03-1980',
  '4 March 1980',
  '4th Mar 1980',
  '04-Mar-80',
  '4/3/80',
  'March 4, 1980',
  'Tuesday, 4 March 1980',
  '1980-03-04',
  '19800304',
  '04031980',
  '4/03/1980 12:00:00 AM',
  '1980-03-04 00:00:00.000',
  '1980-03-04T00:00:00Z',
  '1980-03-04T00:00:00+11:00',
])('%s is 4 March 1980', (text) => {
  expect(readBirthDate(text, '2027-01-06')).toBe('1980-03-04');
});

test.each([
  ['4/3/05', '2005-03-04'],
  ['4/3/25', unreadable('could be in 1925 or 2025')],
  ['01/01/1900', null],
  ['0000-00-00', null],
  ['31/02/1980', unreadable('not a date')],
  ['03/25/1980', unreadable('month first')],
  ['04/03/2080', unreadable('future')],
  ['29284', unreadable('bare number')],
  ['1980-03-03T13:00:00Z', unreadable('UTC')],
])('the birth date %s', (text, day) => {
  expect(readBirthDate(text, '2027-01-06')).toEqual(day);
});

test.each([
  ['1ab·2cd', '1AB2CD'],
  ['123-ABC', '123ABC'],
  ['1E5', '1E5'],
  ['123456.0', '123456'],
  ['1.23E+05', unreadable('digits are lost')],
  ['AB?123', unreadable('has marks')],
  ['ABC123/DEF', unreadable('has marks')],
  ['ABCDEFGHIJK', unreadable('1 to 10')],
])('the plate %s', (text, plate) => {
  expect(readPlate(text)).toEqual(plate);
});

test.each([
  ['956 000 004 812 377', '956000004812377'],
  ['956000004812377.0', '956000004812377'],
  ['012*345*678', '012345678'],
  ["'0006a1b2c3", '0006A1B2C3'],
  ['9.56E+14', unreadable('digits are lost')],
  ['9,56001E+14', unreadable('digits are lost')],
  ['956001000000000', unreadable('digits are lost')],
  ['956000004812377 956000004812378', unreadable('one microchip')],
])('the microchip %s', (text, chip) => {
  expect(readMicrochip(text)).toEqual(chip);
});

test('a tag keeps its zeros and marks, and loses only what made it a quantity', () => {
  expect(['00417', '4438/61', '8,000,477', '417.0'].map(readIdentifier)).toEqual([
    '00417',
    '4438/61',
    '8000477',
    '417',
  ]);
});
