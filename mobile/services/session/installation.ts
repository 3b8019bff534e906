import type { Sql } from '../database/openDatabase';
import { readPreference, writePreference } from '../database/preferences';

const KEY = 'installationId';

/** Number blocks belong to this id, so replacing it abandons their unused numbers. */
export const setInstallationId = (sql: Sql, id: string): Promise<void> =>
  writePreference(sql, KEY, id);

export const findInstallationId = (sql: Sql): Promise<string | null> => readPreference(sql, KEY);
