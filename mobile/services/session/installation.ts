import type { Sql } from '../database/openDatabase';
import { readPreference, writePreference } from '../database/preferences';

/** The id stands under this key in both SQLite and secure storage. */
export const INSTALLATION_KEY = 'installationId';

/** Number blocks belong to this id, so replacing it abandons their unused numbers. */
export const setInstallationId = (sql: Sql, id: string | null): Promise<void> =>
  writePreference(sql, INSTALLATION_KEY, id);

export const findInstallationId = (sql: Sql): Promise<string | null> =>
  readPreference(sql, INSTALLATION_KEY);
