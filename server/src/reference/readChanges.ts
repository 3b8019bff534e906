import { REFERENCE_LISTS, type ReferenceList } from '@field-notices/domain';
import { ApiError } from '../api/ApiError';
import type { Queries } from '../database/Database';

interface Cursor {
  position: number;
  /** The feed's end when this phone began. It never held a row that was retired by then. */
  start: number;
}

type ByList<Value> = Record<ReferenceList, Value>;

export interface Changes {
  /** Each list's rows as the text of a JSON array. */
  rows: ByList<string>;
  removed: ByList<number[]>;
  remaining: ByList<number> | null;
  cursor: string;
  hasMore: boolean;
}

interface ListPart {
  list: ReferenceList;
  size: number;
  last: number;
  rows: string | null;
  removed: number[] | null;
}

const UNSEEN = `from reference_rows
  where org_id = $1 and position > $2 and (record is not null or position > $3)`;

const PAGE = `
  select list, count(*) as size, max(position) as last,
         string_agg('{"key":' || key || ',' || substr(record, 2), ',') as rows,
         json_agg(key) filter (where record is null) as removed
  from (select position, list, key, record ${UNSEEN} order by position limit $4) page
  group by list`;

/** One page of an organisation's changes, in commit order. */
export async function readChanges(
  queries: Queries,
  orgId: string,
  { since, limit, count }: { since?: string; limit: number; count: boolean },
): Promise<Changes> {
  const { position, start } = since ? parseCursor(since) : await firstCursor(queries, orgId);
  const unseen = [orgId, position, start];
  const [parts, counts] = await Promise.all([
    queries.query<ListPart>(PAGE, [...unseen, limit]),
    count
      ? queries.query<{ list: ReferenceList; size: number }>(
          `select list, count(*) as size ${UNSEEN} group by list`,
          unseen,
        )
      : null,
  ]);
  const last = Math.max(position, ...parts.map((part) => part.last));
  const full = parts.reduce((total, part) => total + part.size, 0) === limit;
  const hasMore = full && last < (await endOfFeed(queries, orgId));
  return {
    rows: byList(parts, (part) => `[${part?.rows ?? ''}]`),
    removed: byList(parts, (part) => part?.removed ?? []),
    remaining: counts && byList(counts, (part) => part?.size ?? 0),
    cursor: `${hasMore ? last : Math.max(last, start)}.${start}`,
    hasMore,
  };
}

function byList<Part extends { list: ReferenceList }, Value>(
  parts: Part[],
  valueOf: (part: Part | undefined) => Value,
): ByList<Value> {
  return Object.fromEntries(
    REFERENCE_LISTS.map((list) => [list, valueOf(parts.find((part) => part.list === list))]),
  ) as ByList<Value>;
}

async function endOfFeed(queries: Queries, orgId: string): Promise<number> {
  const [end] = await queries.query<{ position: number | null }>(
    'select max(position) as position from reference_rows where org_id = $1',
    [orgId],
  );
  return end?.position ?? 0;
}

async function firstCursor(queries: Queries, orgId: string): Promise<Cursor> {
  return { position: 0, start: await endOfFeed(queries, orgId) };
}

function parseCursor(since: string): Cursor {
  const parts = /^(\d{1,15})\.(\d{1,15})$/.exec(since);
  if (!parts) throw new ApiError('invalid', '`since` must be the cursor of an earlier page.');
  return { position: Number(parts[1]), start: Number(parts[2]) };
}
