import type { ReferenceList, ReferenceRecord } from '@field-notices/domain';
import { ApiError } from '../api/ApiError';
import type { Database, Queries } from '../database/Database';
import { identityOf } from './identityOf';

export interface ListBatch<List extends ReferenceList> {
  records: ReferenceRecord<List>[];
  /** The identities of rows that could not be read. What the list holds for them stays. */
  spared?: string[];
}

export interface ListChanges {
  added: number;
  changed: number;
  retired: number;
  unchanged: number;
}

const RETIREMENT_SHARE = 1 / 5;

/**
 * Makes the records the whole list, in one transaction. Only differences enter the feed, and
 * identical records count once. An error from `source` leaves the list as it was.
 */
export async function replaceList<List extends ReferenceList>(
  database: Database,
  orgId: string,
  list: List,
  source: ReferenceRecord<List>[] | AsyncIterable<ListBatch<List>>,
  { force = false }: { force?: boolean } = {},
): Promise<ListChanges> {
  return database.transaction(async (tx) => {
    await stage(tx, list, Array.isArray(source) ? [{ records: source }] : source);
    // Held until commit, so that positions are in commit order and no cursor can pass a change.
    await tx.query(`select pg_advisory_xact_lock(hashtextextended('reference ' || $1, 0))`, [
      orgId,
    ]);
    const changes = await compare(tx, orgId, list);
    const held = changes.changed + changes.retired + changes.unchanged;
    if (!force && changes.retired > held * RETIREMENT_SHARE) {
      throw new ApiError(
        'conflict',
        `This file would retire ${changes.retired} of the ${held} ${list}, which is over a fifth. ` +
          'A file must hold the whole list. If this one does, add --force.',
      );
    }
    if (changes.added + changes.changed + changes.retired > 0) await apply(tx, orgId, list);
    return changes;
  });
}

async function stage<List extends ReferenceList>(
  tx: Queries,
  list: List,
  batches: Iterable<ListBatch<List>> | AsyncIterable<ListBatch<List>>,
): Promise<void> {
  await tx.query(
    'create temporary table incoming (identity text collate "C", record text collate "C") on commit drop',
  );
  const store = ({ records, spared = [] }: ListBatch<List>): Promise<unknown> =>
    tx.query(
      `insert into incoming
       select * from rows from (json_array_elements_text($1::text::json), string_to_table($2, e'\\n'))`,
      [
        JSON.stringify([...records.map((record) => identityOf(list, record)), ...spared]),
        records.map((record) => JSON.stringify(record)).join('\n'),
      ],
    );
  // One batch is stored while the next is read.
  let storing: Promise<unknown> = Promise.resolve();
  for await (const batch of batches) {
    await storing;
    storing = store(batch);
    // A failure is thrown by the next `await storing`, and must not count as unhandled until then.
    storing.catch(() => undefined);
  }
  await storing;
}

/** Fills `changes`: a row with no position is new, and one with no record is to be retired. */
async function compare(tx: Queries, orgId: string, list: ReferenceList): Promise<ListChanges> {
  await tx.query(`set local work_mem = '32MB'`);
  await tx.query(`set local jit = off`);
  await tx.query(
    'create temporary table changes (turn bigint, position bigint, identity text, record text) on commit drop',
  );
  const [counts] = await tx.query<ListChanges>(
    `with held as (
       select position, identity collate "C" as identity, record collate "C" as record
       from reference_rows where org_id = $1 and list = $2 and record is not null
     ),
     -- Equal records pair off first, so that the order of rows that share a tag does not matter.
     unequal as (
       select held.position, coalesce(held.identity, sent.identity) as identity, sent.record
       from held
       full join (select distinct identity, record from incoming where record is not null) sent
         on sent.record = held.record
       where held.record is null or sent.record is null
     ),
     ranked as (
       select *, row_number() over (partition by identity, position is null) as rank from unequal
     ),
     paired as (
       select max(position) as position, identity, max(record) as record
       from ranked group by identity, rank
     ),
     saved as (
       insert into changes
       select row_number() over (order by identity), position, identity, record from paired
       where record is not null
         or identity not in (select identity from incoming where record is null)
       returning position, record is null as retired
     )
     select count(*) filter (where position is null) as added,
            count(position) filter (where not retired) as changed,
            count(*) filter (where retired) as retired,
            (select count(*) from held) - count(position) as unchanged
     from saved`,
    [orgId, list],
  );
  return counts as ListChanges;
}

async function apply(tx: Queries, orgId: string, list: ReferenceList): Promise<void> {
  await tx.query(
    `with head as (
       select coalesce(max(position), 0) as position from reference_rows where org_id = $1
     ),
     moved as (
       update reference_rows held
       set position = head.position + changes.turn,
           identity = case when changes.record is not null then changes.identity end,
           record = changes.record
       from changes, head
       where held.org_id = $1 and held.position = changes.position
     )
     insert into reference_rows (org_id, position, list, key, identity, record)
     select $1, head.position + turn, $2, head.position + turn, identity, record
     from changes, head where changes.position is null`,
    [orgId, list],
  );
  // Without fresh statistics, the planner may sort a whole list for each page of the feed.
  await tx.query('analyze reference_rows (org_id, position, list)');
}
