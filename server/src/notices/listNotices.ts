import type { NoticePage, Reply, noticeListQuerySchema } from '@field-notices/domain';
import { and, desc, eq, exists, not, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Queries } from '../database/Database';
import type { Session } from '../sign-in/sessions';
import { formatCursor, parseCursor } from './cursor';
import { readRecords } from './readRecords';
import { events, notices } from './tables';
import { searchQueryOf } from './textSearch';

export type Page = Omit<NoticePage, keyof Reply>;

/** Newest first. A ranger sees their own, and a supervisor the organisation's. */
export async function listNotices(
  database: Queries,
  { user, epoch }: Session,
  { search = '', status, before, limit }: z.infer<typeof noticeListQuerySchema>,
): Promise<Page> {
  const { orm } = database;
  const { id, body, receivedAt, issuedAtMs } = notices;
  const last = before ? parseCursor(before) : undefined;
  const words = searchQueryOf(search);
  const withdrawn = exists(
    orm
      .select({ id: events.id })
      .from(events)
      .where(and(eq(events.noticeId, id), sql`${events.action} = 'withdrawn'`)),
  );

  const found = await orm
    .select({ id, body, receivedAt, issuedAtMs })
    .from(notices)
    .where(
      and(
        eq(notices.orgId, user.orgId),
        user.role === 'supervisor' ? undefined : eq(notices.issuedBy, user.id),
        last && sql`(${issuedAtMs}, ${id}) < (${last.rank}::bigint, ${last.id}::uuid)`,
        words ? sql`${notices.search} @@ ${words}::tsquery` : undefined,
        status && (status === 'withdrawn' ? withdrawn : not(withdrawn)),
      ),
    )
    .orderBy(desc(issuedAtMs), desc(id))
    .limit(limit + 1);

  const rows = found.slice(0, limit);
  const end = rows.at(-1);
  return {
    records: await readRecords(database, rows),
    cursor: end
      ? formatCursor({ epoch, rank: String(end.issuedAtMs), id: end.id })
      : (before ?? ''),
    hasMore: found.length > limit,
  };
}
