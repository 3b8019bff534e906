import type { Viewer } from '../session/viewer';
import type { Database, Sql } from './openDatabase';

export async function readPreference<Value>(sql: Sql, key: string): Promise<Value | null> {
  const row = await sql.first<{ value: string }>(
    'SELECT value FROM preferences WHERE key = ?',
    key,
  );
  return row && (JSON.parse(row.value) as Value | null);
}

export const writePreference = (sql: Sql, key: string, value: unknown): Promise<void> =>
  sql.run('INSERT OR REPLACE INTO preferences VALUES (?, ?)', key, JSON.stringify(value));

export interface PreferenceScope {
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
}

/** Small remembered values: the phone's, and those of whoever is signed in. */
export type Preferences = Record<'device' | 'mine', PreferenceScope>;

export function createPreferences(database: Database, viewer: Viewer): Preferences {
  const scope = (prefix: () => string): PreferenceScope => ({
    get: async (key) => readPreference(database, prefix() + key),
    set: async (key, value) => {
      const scopedKey = prefix() + key;
      await database.write(['preferences'], (sql) => writePreference(sql, scopedKey, value));
    },
  });
  return { device: scope(() => ''), mine: scope(() => `${viewer.user().id}/`) };
}
