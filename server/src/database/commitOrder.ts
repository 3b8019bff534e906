import { customType } from 'drizzle-orm/pg-core';
import type { Queries } from './Database';

/**
 * A feed follows transaction ids, since a sequence skips rows whose writers commit out of order.
 * Each row records `THIS_COMMIT`, and a reader goes no further than `lastSettledCommit`.
 */
export const THIS_COMMIT = 'pg_current_xact_id()';

export const xid8 = customType<{ data: string }>({ dataType: () => 'xid8' });

/** Every transaction up to this one has ended. */
export async function lastSettledCommit(database: Queries): Promise<string> {
  const [row] = await database.query<{ settled: number }>(
    'select pg_snapshot_xmin(pg_current_snapshot())::text::bigint - 1 as settled',
  );
  return String(row?.settled);
}
