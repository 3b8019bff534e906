import type { User } from '@field-notices/domain';
import type { Sql } from '../database/openDatabase';
import { readPreference, writePreference } from '../database/preferences';

/** `expired` still allows work. `notEnabled` means that the directory has taken the role away. */
export type Standing = 'signedOut' | 'active' | 'expired' | 'notEnabled';

export interface SessionState {
  user: User | null;
  standing: Standing;
}

export const SIGNED_OUT: SessionState = { user: null, standing: 'signedOut' };
const KEY = 'session';

export const findSession = async (sql: Sql): Promise<SessionState> =>
  (await readPreference<SessionState>(sql, KEY)) ?? SIGNED_OUT;

export const saveSession = (sql: Sql, state: SessionState): Promise<void> =>
  writePreference(sql, KEY, state);
