import type { Evidence, FieldEvent, Notice, NoticeRecord } from '@field-notices/domain';
import type { Queries } from '../database/Database';
import { readRecords } from '../notices/readRecords';
import type { Flag } from './messages';

/** Where one organisation's records are. */
export interface Archive {
  database: Queries;
  evidenceDir: string;
  orgId: string;
}

export type Conflict =
  | { kind: 'notice'; body: Notice }
  | { kind: 'event'; body: FieldEvent }
  | { kind: 'evidence'; body: Evidence };

export interface HeldNotice extends NoticeRecord {
  /** Its own, and those of everything that was added to it. */
  flags: Flag[];
  conflicts: Conflict[];
}

interface Row {
  id: string;
  body: Notice;
  receivedAt: Date;
  issuedAtMs: number;
  flags: Flag[][];
  conflicts: Conflict[] | null;
}

export const WALK_PAGE = 500;

const READ_PAGE = `
  select id, body, received_at as "receivedAt", issued_at_ms as "issuedAtMs",
    (select json_agg(flags) from (
      select page.flags
      union all select flags from events where notice_id = page.id
      union all select flags from evidence where notice_id = page.id
      union all select flags from conflicts where notice_id = page.id) as parts) as flags,
    (select json_agg(json_build_object('kind', kind, 'body', body) order by received_at)
      from conflicts where notice_id = page.id) as conflicts
  from notices as page
  where org_id = $1 and ($2::bigint is null or (issued_at_ms, id) > ($2, $3::uuid))
    and ($4::xid8 is null or id in (
      select notice_id from notice_changes where org_id = $1 and changed_in > $4))
  order by issued_at_ms, id limit ${WALK_PAGE}`;

/**
 * Every notice, or those changed after a commit, in pages by time of issue. It holds no transaction
 * open, so a long walk does not slow the running server.
 */
export async function* walkNotices(
  { database, orgId }: Archive,
  changedAfter?: string,
): AsyncGenerator<HeldNotice[]> {
  let last: Row | undefined;
  do {
    const place = [last?.issuedAtMs ?? null, last?.id ?? null];
    const rows = await database.query<Row>(READ_PAGE, [orgId, ...place, changedAfter ?? null]);
    const records = await readRecords(database, rows);
    yield records.map((record, index) => ({
      ...record,
      flags: rows[index]?.flags.flat() ?? [],
      conflicts: rows[index]?.conflicts ?? [],
    }));
    last = rows[WALK_PAGE - 1];
  } while (last);
}

/** Every file that the server has taken for a notice, those that lost to an earlier one included. */
export const filesOf = ({ evidence, conflicts }: HeldNotice): Evidence[] => [
  ...evidence,
  ...conflicts.flatMap(({ kind, body }) => (kind === 'evidence' ? [body] : [])),
];
