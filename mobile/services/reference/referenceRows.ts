import type { Offence, Organisation, ReferenceList, ReferenceRecord } from '@field-notices/domain';
import type { Sql } from '../database/openDatabase';
import { readPreference } from '../database/preferences';

export type Keyed<List extends ReferenceList> = ReferenceRecord<List> & { key: number };

export const ORGANISATION_KEY = 'organisation';

export const findOrganisation = (sql: Sql): Promise<Organisation | null> =>
  readPreference(sql, ORGANISATION_KEY);

/** `rest` follows the table's name: a `WHERE` and so on. */
export async function selectRecords<List extends ReferenceList>(
  sql: Sql,
  list: List,
  rest = '',
  ...params: (string | number)[]
): Promise<Keyed<List>[]> {
  const rows = await sql.all<{ record: string }>(
    `SELECT record FROM reference_${list} ${rest}`,
    ...params,
  );
  return rows.map(({ record }) => JSON.parse(record) as Keyed<List>);
}

/** Null once the council has removed the code. */
export async function findOffence(sql: Sql, code: string): Promise<Offence | null> {
  const [offence] = await selectRecords(
    sql,
    'offences',
    "WHERE record ->> 'code' = ? ORDER BY download DESC",
    code,
  );
  return offence ?? null;
}
