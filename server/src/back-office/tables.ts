import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { BackOfficeMessage } from './messages';

/** Messages that the back office has yet to accept. Each is queued in the commit that it reports. */
export const deliveries = pgTable(
  'deliveries',
  {
    sequence: bigint('sequence', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: uuid('org_id').notNull(),
    noticeId: uuid('notice_id').notNull(),
    message: json('message').$type<BackOfficeMessage>().notNull(),
    queuedAt: timestamp('queued_at', { withTimezone: true }).notNull().defaultNow(),
    refusals: integer('refusals').notNull().default(0),
    retryAt: timestamp('retry_at', { withTimezone: true }),
    /** Whether later messages wait for the retry. A lost photo must not hold up a withdrawal. */
    holdsNotice: boolean('holds_notice').notNull().default(false),
    lastError: text('last_error'),
  },
  (table) => [index('deliveries_held').on(table.noticeId).where(isNotNull(table.retryAt))],
);

/** Which API process is pushing an organisation's messages, so that the others need not. */
export const deliveryLeases = pgTable('delivery_leases', {
  orgId: uuid('org_id').primaryKey(),
  holder: uuid('holder').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  /** Why the back office could not be reached at the last try. */
  lastError: text('last_error'),
});
