import type { noticeChangesQuerySchema } from '@field-notices/domain';
import { and, eq, sql } from 'drizzle-orm';
import { MAX as LAST_UUID } from 'uuid';
import type { z } from 'zod';
import { lastSettledCommit } from '../database/commitOrder';
import type { Queries } from '../database/Database';
import type { Session } from '../sign-in/sessions';
import { formatCursor, parseCursor } from './cursor';
import type { Page } from './listNotices';
import { readRecords } from './readRecords';
import { noticeChanges, notices } from './tables';

/** The caller's notices that changed after a cursor, each as it now stands. */
export async function listChanges(
  database: Queries,
  { user, epoch }: Session,
  { since, limit }: z.infer<typeof noticeChangesQuerySchema>,
): Promise<Page> {
  const last = since ? parseCursor(since) : undefined;
  const settled = await lastSettledCommit(database);
  const caughtUp = formatCursor({ epoch, rank: settled, id: LAST_UUID });
  // A cursor from before a restore means nothing now, and the reply's epoch tells the phone so.
  if (last?.epoch !== epoch) return { records: [], cursor: caughtUp, hasMore: false };

  const { changedIn, noticeId } = noticeChanges;
  const found = await database.orm
    .select({ id: notices.id, body: notices.body, receivedAt: notices.receivedAt, changedIn })
    .from(noticeChanges)
    .innerJoin(notices, eq(notices.id, noticeId))
    .where(
      and(
        eq(noticeChanges.orgId, user.orgId),
        user.role === 'supervisor' ? undefined : eq(noticeChanges.issuedBy, user.id),
        sql`(${changedIn}, ${noticeId}) > (${last.rank}::xid8, ${last.id}::uuid)`,
        sql`${changedIn} <= ${settled}::xid8`,
      ),
    )
    .orderBy(changedIn, noticeId)
    .limit(limit + 1);

  const rows = found.slice(0, limit);
  const end = found.length > limit ? rows.at(-1) : undefined;
  return {
    records: await readRecords(database, rows),
    cursor: end ? formatCursor({ epoch, rank: end.changedIn, id: end.id }) : caughtUp,
    hasMore: end !== undefined,
  };
}
