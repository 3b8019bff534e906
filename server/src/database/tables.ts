import { boolean, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';

/** One row, which the migration inserts. */
export const serverState = pgTable('server_state', {
  singleton: boolean('singleton').primaryKey().default(true),
  epoch: uuid('epoch').notNull().defaultRandom(),
  restoredAt: timestamp('restored_at', { withTimezone: true }),
});
