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

export function saveClockReading(sql: Sql, clock: Clock, serverTime: Stamp): Promise<void> {
  const serverEpochMs = epochOf(serverTime);
  const skewMs = epochOf(clock.now()) - serverEpochMs;
  return writePreference(sql, KEY, {
    skewMs,
    serverEpochMs,
    taken: clock.timer(),
  } satisfies ClockReading);
}

export async function clockVerdict(sql: Sql, clock: Clock): Promise<ClockVerdict> {
  const reading = await readPreference<ClockReading>(sql, KEY);
  return judgeClock(clock.now(), clock.timer(), reading);
}
