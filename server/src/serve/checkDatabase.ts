import type { Queries } from '../database/Database';

/** Names this cluster and this copy of a table in it. A dump restored anywhere gets another. */
export const DATABASE_HOME = `
  (select system_identifier from pg_control_system()) || ':' || 'server_state'::regclass::oid`;

const DURABLE = `current_setting('fsync') = 'on' and current_setting('synchronous_commit') <> 'off'`;

const NEEDS: [condition: string, otherwise: string][] = [
  [`current_setting('server_version_num')::int >= 150000`, 'PostgreSQL 15 or later is needed'],
  [`current_setting('server_encoding') = 'UTF8'`, "The database's encoding must be UTF8"],
  [DURABLE, 'Turn on fsync and synchronous_commit, or a crash could lose acknowledged notices'],
  [
    `home = ${DATABASE_HOME}`,
    'This database is a restored or moved copy. Run `field-notices restored` first, or notice numbers could be handed out twice',
  ],
];

/** Refuses a database on which the server could not keep its promises. */
export async function checkDatabase(database: Queries): Promise<void> {
  await database.query(`update server_state set home = ${DATABASE_HOME} where home is null`);
  for (const [condition, otherwise] of NEEDS) {
    const met = await database.query(`select from server_state where ${condition}`);
    if (met.length === 0) throw new Error(otherwise);
  }
}
