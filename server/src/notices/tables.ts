import type { Evidence, FieldEvent, Notice, Withdrawal } from '@field-notices/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Flag } from '../back-office/messages';
import { xid8 } from '../database/commitOrder';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/**
 * What is kept of everything that a phone sends. Bodies are `json` because `jsonb` refuses NUL and
 * half emoji. For the same reason, read them whole and never with `->>`.
 */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers it.
export const receivedColumns = <Body>() => ({
  body: json('body').$type<Body>().notNull(),
  flags: json('flags').$type<Flag[]>().notNull(),
  deliveredBy: uuid('delivered_by').notNull(),
  receivedAt: timestamp('received_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
});

export const notices = pgTable(
  'notices',
  {
    id: uuid('id').primaryKey(),
    orgId: uuid('org_id').notNull(),
    issuedBy: uuid('issued_by').notNull(),
    noticeNumber: text('notice_number').notNull(),
    /** An earlier notice has the same number. */
    repeatsNumber: boolean('repeats_number').notNull(),
    issuedAtMs: bigint('issued_at_ms', { mode: 'number' }).notNull(),
    search: tsvector('search').notNull(),
    ...receivedColumns<Notice>(),
  },
  (table) => [
    uniqueIndex('notices_first_with_number')
      .on(table.orgId, table.noticeNumber)
      .where(sql`not ${table.repeatsNumber}`),
    index('notices_by_time').on(table.orgId, table.issuedAtMs, table.id),
    index('notices_by_author').on(table.issuedBy, table.issuedAtMs, table.id),
    index('notices_search').using('gin', table.search),
  ],
);

/** What happened to a notice after issue. `created`, `issued` and `synced` follow from its row. */
export const events = pgTable(
  'events',
  {
    noticeId: uuid('notice_id')
      .notNull()
      .references(() => notices.id),
    id: uuid('id').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    action: text('action').$type<(FieldEvent | Withdrawal)['action']>().notNull(),
    ...receivedColumns<FieldEvent | Withdrawal>(),
  },
  (table) => [
    primaryKey({ columns: [table.noticeId, table.id] }),
    uniqueIndex('events_one_withdrawal')
      .on(table.noticeId)
      .where(sql`${table.action} = 'withdrawn'`),
  ],
);

/** A different body that arrived under a known id. It is kept beside the first, which stands. */
export const conflicts = pgTable(
  'conflicts',
  {
    noticeId: uuid('notice_id')
      .notNull()
      .references(() => notices.id),
    /** Derived from the body, so that a retry is not kept twice. */
    id: uuid('id').notNull(),
    kind: text('kind').$type<'notice' | 'event' | 'evidence'>().notNull(),
    ...receivedColumns<Notice | FieldEvent | Evidence>(),
  },
  (table) => [primaryKey({ columns: [table.noticeId, table.id] })],
);

/** When each notice last changed, for the phones' feed. Its row is also the notice's write lock. */
export const noticeChanges = pgTable(
  'notice_changes',
  {
    noticeId: uuid('notice_id').primaryKey(),
    orgId: uuid('org_id').notNull(),
    issuedBy: uuid('issued_by').notNull(),
    changedIn: xid8('changed_in').notNull(),
  },
  (table) => [index('notice_changes_in_order').on(table.orgId, table.changedIn, table.noticeId)],
);
