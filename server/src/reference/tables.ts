import type { OrganisationSettings, ReferenceList } from '@field-notices/domain';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

export const organisationSettings = pgTable('organisation_settings', {
  orgId: uuid('org_id').primaryKey(),
  settings: jsonb('settings').$type<OrganisationSettings>().notNull(),
});

/** Every row of every list, in the order of its latest change. */
export const referenceRows = pgTable(
  'reference_rows',
  {
    orgId: uuid('org_id').notNull(),
    /** The row's place in its organisation's feed. A change moves it to the end. */
    position: bigint('position', { mode: 'number' }).notNull(),
    list: text('list').$type<ReferenceList>().notNull(),
    /** The row's first position, by which phones know it. */
    key: bigint('key', { mode: 'number' }).notNull(),
    /** What tells a changed row from a new one. Null once retired. */
    identity: text('identity'),
    /** JSON text, which the feed sends without parsing. Null once retired. */
    record: text('record'),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.position] }),
    index('reference_rows_offence')
      .on(table.orgId, table.identity)
      .where(sql`${table.list} = 'offences'`),
  ],
);
