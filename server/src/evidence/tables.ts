import type { Evidence, EvidenceKind } from '@field-notices/domain';
import { integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { notices, receivedColumns } from '../notices/tables';

/** A row is committed only after its file is on disk. */
export const evidence = pgTable(
  'evidence',
  {
    noticeId: uuid('notice_id')
      .notNull()
      .references(() => notices.id),
    id: uuid('id').notNull(),
    kind: text('kind').$type<EvidenceKind>().notNull(),
    /** 1 for the notice's first item of this kind. Being unique, it keeps the count exact. */
    place: integer('place').notNull(),
    ...receivedColumns<Evidence>(),
  },
  (table) => [
    primaryKey({ columns: [table.noticeId, table.id] }),
    uniqueIndex('evidence_in_order').on(table.noticeId, table.kind, table.place),
  ],
);
