import type { Sql } from '../database/openDatabase';

export type OutboxKind = 'notice' | 'event' | 'withdrawal' | 'evidence';

/** `retrying` has failed for now, and `refused` got the server's own 4xx. */
export type OutboxState = 'waiting' | 'sending' | 'retrying' | 'refused';

export const enqueue = (
  sql: Sql,
  kind: OutboxKind,
  itemId: string,
  noticeId: string,
): Promise<void> =>
  sql.run(
    'INSERT OR IGNORE INTO outbox (kind, item_id, notice_id) VALUES (?, ?, ?)',
    kind,
    itemId,
    noticeId,
  );

/** A notice's `SyncState`, as an expression over `notices`. */
export const SYNC_STATE_SQL = `(
  SELECT CASE WHEN count(*) = 0 THEN 'synced' WHEN max(state = 'refused') THEN 'failed' ELSE 'pending' END
  FROM outbox WHERE notice_id = notices.id)`;
