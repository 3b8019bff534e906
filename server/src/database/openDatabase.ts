import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database, Prepared, Queries } from './Database';
import { migrationsFolder } from './migrationsFolder';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 30_000;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection also fails the query that was using it, and that is where it is reported.
const ignoreLostConnection = (): void => undefined;

const queriesOn = (client: pg.Pool | pg.PoolClient): Queries => ({
  orm: drizzle(client),
  async query<Row>(statement: string | Prepared, values?: unknown[]): Promise<Row[]> {
    const config = typeof statement === 'string' ? { text: statement } : statement;
    return (await client.query({ ...config, values })).rows as Row[];
  },
});

/** Processes that start together take turns. Dropping the connection frees the lock. */
async function applyMigrations(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('field-notices migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    client.release(true);
  }
}

/** Connects to PostgreSQL and brings its tables up to date. */
export async function openDatabase(url: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));
  try {
    await applyMigrations(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }

  return {
    ...queriesOn(pool),
    async transaction(work) {
      const client = await pool.connect();
      try {
        await client.query('begin');
        const result = await work(queriesOn(client));
        await client.query('commit');
        client.release();
        return result;
      } catch (error) {
        await client.query('rollback').then(
          () => client.release(),
          () => client.release(true),
        );
        throw error;
      }
    },
    close: () => pool.end(),
  };
}
