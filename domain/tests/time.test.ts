import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  DAY_MS,
  ageOn,
  dateOf,
  dueDateFor,
  epochOf,
  formatDayFirst,
  formatLongDate,
  localStamp,
  parseDayFirst,
  stampSchema,
  toStamp,
} from '../src';
import { anyDate, anyEpoch, anyOffset, anyStamp, check } from './property';

// Lord Howe shifts by half an hour, São Paulo skipped midnights, and Apia skipped a whole day.
const ZONES = [
  'Australia/Sydney',
  'Australia/Adelaide',
  'Australia/Lord_Howe',
  'Australia/Perth',
  'America/Los_Angeles',
  'America/Sao_Paulo',
  'Pacific/Apia',
  'UTC',
];

afterEach(() => {
  vi.unstubAllEnvs();
});

test('a stamp keeps its instant in any offset', () => {
  check(
    fc.property(anyEpoch, anyOffset, (epoch, offset) => {
      expect(epochOf(stampSchema.parse(toStamp(epoch, offset)))).toBe(epoch);
    }),
  );
});

test('Field failure 12: due dates in Sydney, early in the day and before a clock change', () => {
  vi.stubEnv('TZ', 'Australia/Sydney');
  const morning = localStamp(new Date('2027-02-28T22:00:00Z'));
  const night = localStamp(new Date('2027-03-19T13:30:00Z'));
  expect([morning, night]).toEqual([
    '2027-03-01T09:00:00.000+11:00',
    '2027-03-20T00:30:00.000+11:00',
  ]);
  expect(formatLongDate(dueDateFor(morning, 28))).toBe('29 March 2027');
  expect(formatLongDate(dueDateFor(night, 28))).toBe('17 April 2027');
});

describe.each(ZONES)('on a phone set to %s', (timeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  test('the issue date is the local one', () => {
    const calendar = new Intl.DateTimeFormat('en-CA', { timeZone });
    check(
      fc.property(anyEpoch, (epoch) => {
        expect(dateOf(localStamp(new Date(epoch)))).toBe(calendar.format(epoch));
      }),
    );
  });

  test('the due date is exactly the council’s days after the issue date', () => {
    check(
      fc.property(anyStamp, fc.integer({ min: 1, max: 365 }), (issuedAt, days) => {
        const gap = Date.parse(dueDateFor(issuedAt, days)) - Date.parse(dateOf(issuedAt));
        expect(gap / DAY_MS).toBe(days);
      }),
    );
  });

  test('Field failure 12: a birth date survives being shown and typed again', () => {
    check(
      fc.property(anyDate, (dob) => {
        expect(parseDayFirst(formatDayFirst(dob))).toBe(dob);
        expect(parseDayFirst(formatLongDate(dob))).toBe(dob);
      }),
    );
  });

  test('a person turns 18 on their birthday', () => {
    expect(ageOn('2009-03-01', '2027-02-28')).toBe(17);
    expect(ageOn('2009-03-01', '2027-03-01')).toBe(18);
  });
});

test.each(['3/4/1990', '03-04-1990', '3.4.1990', '03041990', '3 Apr 1990', '1990-04-03'])(
  '%s is the third of April',
  (typed) => {
    expect(parseDayFirst(typed)).toBe('1990-04-03');
  },
);

test.each(['31/02/1990', '29/02/2023', '04/13/1990', '0/1/1990', '3/4/90', '3 Foo 1990', ''])(
  '"%s" is not a date',
  (typed) => {
    expect(parseDayFirst(typed)).toBeNull();
  },
);
