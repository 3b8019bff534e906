import type { Stamp } from '@field-notices/domain';
import type { Sql } from '../database/openDatabase';
import { readPreference, writePreference } from '../database/preferences';
import type { Clock } from '../device/ports';

const KEY = 'lastSyncAt';

export const saveLastSync = (sql: Sql, clock: Clock): Promise<void> =>
  writePreference(sql, KEY, clock.now());

export const findLastSync = (sql: Sql): Promise<Stamp | null> => readPreference(sql, KEY);
