import type { Offence } from '@field-notices/domain';
import type { Prepared, Queries } from '../database/Database';

const BY_CODE: Prepared = {
  name: 'find-offence',
  text: `select record::json as offence from reference_rows
         where org_id = $1 and list = 'offences' and identity = $2`,
};

/** Null for a code that is unknown or retired. */
export async function findOffence(
  queries: Queries,
  orgId: string,
  code: string,
): Promise<Offence | null> {
  const [row] = await queries.query<{ offence: Offence }>(BY_CODE, [orgId, code]);
  return row?.offence ?? null;
}
