import { customType } from 'drizzle-orm/pg-core';

/**
 * Feeds follow transaction ids, since a sequence skips rows whose writers commit out of order.
 * A row records `THIS_COMMIT`, and a reader takes only rows below `COMMIT_HORIZON`, where no
 * transaction is still running.
 */
export const THIS_COMMIT = 'pg_current_xact_id()';
export const COMMIT_HORIZON = 'pg_snapshot_xmin(pg_current_snapshot())';

export const xid8 = customType<{ data: string }>({ dataType: () => 'xid8' });
