import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS, judgeClock, toStamp } from '../src';
import { anyOffset, check } from './property';

const SERVER = Date.UTC(2027, 2, 1);
const HOUR = 60 * MINUTE_MS;

/** The verdict `awake` ms after a reply that measured `measured`, with the clock now `error` out. */
const judge = ({ measured = 0, error = 0, awake = HOUR, asleep = 0, bootId = 'a', offset = 660 }) =>
  judgeClock(
    toStamp(SERVER + awake + asleep + error, offset),
    { bootId, uptimeMs: awake },
    { skewMs: measured, serverEpochMs: SERVER, taken: { bootId: 'a', uptimeMs: 0 } },
  ).state;

test('a right clock is never doubted, however long the phone is offline, asleep or off', () => {
  const span = fc.integer({ min: 0, max: 90 * DAY_MS });
  check(
    fc.property(
      span,
      span,
      fc.constantFrom('a', 'b'),
      anyOffset,
      (awake, asleep, bootId, offset) => {
        expect(judge({ awake, asleep, bootId, offset })).toBe('right');
      },
    ),
  );
});

test.each([
  [5 * MINUTE_MS, 'right'],
  [6 * MINUTE_MS, 'doubtful'],
  [-6 * MINUTE_MS, 'doubtful'],
  [23 * HOUR, 'doubtful'],
  [25 * HOUR, 'wrong'],
  [-25 * HOUR, 'wrong'],
])('a clock measured %d ms out is %s', (skew, state) => {
  expect(judge({ measured: skew, error: skew })).toBe(state);
});

test('Field failure 11: a clock that resets to 1970 is wrong, after a restart too', () => {
  expect(judge({ error: -SERVER })).toBe('wrong');
  expect(judge({ error: -SERVER, bootId: 'b' })).toBe('wrong');
});

test('correcting the clock lifts the refusal with no signal', () => {
  expect(judge({ measured: 3 * DAY_MS, error: 0 })).toBe('right');
  expect(judge({ measured: -3 * DAY_MS, error: 0 })).toBe('right');
  expect(judge({ measured: 3 * DAY_MS, error: 0, bootId: 'b' })).not.toBe('wrong');
});
