import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const numberCounters = pgTable('number_counters', {
  orgId: uuid('org_id').primaryKey(),
  lastSerial: integer('last_serial').notNull(),
});

export const numberBlocks = pgTable(
  'number_blocks',
  {
    id: uuid('id').primaryKey(),
    orgId: uuid('org_id').notNull(),
    deviceId: uuid('device_id').notNull(),
    requestedBy: uuid('requested_by').notNull(),
    prefix: text('prefix').notNull(),
    start: integer('first_serial').notNull(),
    end: integer('last_serial').notNull(),
    allocatedAt: timestamp('allocated_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('number_blocks_by_device').on(table.deviceId, table.start)],
);
