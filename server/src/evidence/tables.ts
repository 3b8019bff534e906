import type { Evidence, EvidenceKind } from '@field-notices/domain';
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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
    ...receivedColumns<Evidence>(),
  },
  (table) => [primaryKey({ columns: [table.noticeId, table.id] })],
);
