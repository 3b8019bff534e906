import {
  REFERENCE_LISTS,
  type Offence,
  type Organisation,
  type ReferenceList,
  type ReferencePage,
  type Stamp,
} from '@field-notices/domain';
import type { Core } from '../createCore';
import type { Sql } from '../database/openDatabase';
import { readPreference, writePreference } from '../database/preferences';
import { indexEntries } from './lookupFields';
import { ORGANISATION_KEY, findOffence, findOrganisation, selectRecords } from './referenceRows';

export interface ReferenceState {
  /** The `since` for the next page. */
  cursor: string | null;
  /** The server's time when the last download finished. Null until the first one has. */
  refreshedAt: Stamp | null;
  /** Counts the downloads from the beginning. */
  download: number;
  /** Whether rows of an earlier download may be left. */
  leftovers: boolean;
}

/** The phone's copy of the council's data. */
export interface ReferenceStore {
  state(): Promise<ReferenceState>;
  organisation(): Promise<Organisation | null>;
  offence(code: string): Promise<Offence | null>;
  /** Saves a page and its cursor in one transaction. */
  applyPage(page: ReferencePage): Promise<void>;
  /** Starts the download again. What the phone holds stays usable until that has finished. */
  restart(sql: Sql): Promise<void>;
}

const STATE_KEY = 'referenceState';
const NO_DATA: ReferenceState = { cursor: null, refreshedAt: null, download: 1, leftovers: false };

const readState = async (sql: Sql): Promise<ReferenceState> =>
  (await readPreference<ReferenceState>(sql, STATE_KEY)) ?? NO_DATA;

async function removeRecords(
  sql: Sql,
  list: ReferenceList,
  where: string,
  param: string | number,
): Promise<void> {
  if (list !== 'offences') {
    const entries = indexEntries(list, await selectRecords(sql, list, where, param));
    await sql.run(
      'DELETE FROM lookup_index WHERE entry IN (SELECT value FROM json_each(?))',
      JSON.stringify(entries),
    );
  }
  await sql.run(`DELETE FROM reference_${list} ${where}`, param);
}

async function applyList(
  sql: Sql,
  list: ReferenceList,
  page: ReferencePage,
  download: number,
): Promise<void> {
  const records = page[list];
  const keys = [...records.map(({ key }) => key), ...page.removed[list]];
  if (keys.length === 0) return;
  await removeRecords(
    sql,
    list,
    'WHERE key IN (SELECT value FROM json_each(?))',
    JSON.stringify(keys),
  );
  await sql.run(
    `INSERT OR REPLACE INTO reference_${list} SELECT value ->> 'key', ?, value FROM json_each(?)`,
    download,
    JSON.stringify(records),
  );
  if (list === 'offences') return;
  await sql.run(
    'INSERT INTO lookup_backlog VALUES (?)',
    JSON.stringify(indexEntries(list, page[list])),
  );
}

async function indexBacklog(sql: Sql): Promise<void> {
  await sql.run(
    'INSERT OR IGNORE INTO lookup_index SELECT value FROM lookup_backlog, json_each(entries) ORDER BY value',
  );
  await sql.run('DELETE FROM lookup_backlog');
}

export function createReferenceStore({ database }: Core): ReferenceStore {
  return {
    state: () => readState(database),
    organisation: () => findOrganisation(database),
    offence: (code) => findOffence(database, code),

    applyPage: (page) =>
      database.write(['reference'], async (sql) => {
        const state = await readState(sql);
        for (const list of REFERENCE_LISTS) await applyList(sql, list, page, state.download);
        // The first download is indexed in one sorted pass, which is many times faster.
        if (state.refreshedAt !== null || !page.hasMore) await indexBacklog(sql);
        if (state.leftovers && !page.hasMore) {
          for (const list of REFERENCE_LISTS)
            await removeRecords(sql, list, 'WHERE download < ?', state.download);
        }
        const finished = page.hasMore ? {} : { refreshedAt: page.serverTime, leftovers: false };
        await writePreference(sql, ORGANISATION_KEY, page.organisation);
        await writePreference(sql, STATE_KEY, { ...state, cursor: page.cursor, ...finished });
      }),

    async restart(sql) {
      const state = await readState(sql);
      await writePreference(sql, STATE_KEY, {
        ...state,
        cursor: null,
        download: state.download + 1,
        leftovers: true,
      });
    },
  };
}
