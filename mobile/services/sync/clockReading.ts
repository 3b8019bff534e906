import {
  epochOf,
  judgeClock,
  type ClockReading,
  type ClockVerdict,
  type Stamp,
} from '@field-notices/domain';
import type { Sql } from '../database/openDatabase';
import { readPreference, writePreference } from '../database/preferences';
import type { Clock } from '../device/ports';

const KEY = 'clockReading';
const SAME_READING_MS = 10_000;

function clockReadingOf(clock: Clock, serverTime: Stamp): ClockReading {
  const serverEpochMs = epochOf(serverTime);
  return { skewMs: epochOf(clock.now()) - serverEpochMs, serverEpochMs, taken: clock.timer() };
}

/** A run of replies says the same thing, and each write costs a flush to the disk. */
export async function isWorthSaving(sql: Sql, clock: Clock, serverTime: Stamp): Promise<boolean> {
  const reading = clockReadingOf(clock, serverTime);
  const last = await readPreference<ClockReading>(sql, KEY);
  return (
    last?.taken.bootId !== reading.taken.bootId ||
    Math.abs(reading.skewMs - last.skewMs) > SAME_READING_MS ||
    Math.abs(reading.serverEpochMs - last.serverEpochMs) > SAME_READING_MS
  );
}

export const saveClockReading = (sql: Sql, clock: Clock, serverTime: Stamp): Promise<void> =>
  writePreference(sql, KEY, clockReadingOf(clock, serverTime));

export async function clockVerdict(sql: Sql, clock: Clock): Promise<ClockVerdict> {
  const reading = await readPreference<ClockReading>(sql, KEY);
  return judgeClock(clock.now(), clock.timer(), reading);
}
