import type { DraftFields, Stamp, User } from '@field-notices/domain';
import type { Core } from '../createCore';
import type { Sql } from '../database/openDatabase';
import { evidenceFolder } from '../evidence/evidenceRows';

export interface Draft {
  id: string;
  createdAt: Stamp;
  fields: DraftFields;
}

/** The viewer's own drafts. A draft's id becomes its notice's id. */
export interface Drafts {
  start(fields: DraftFields): Promise<Draft>;
  get(id: string): Promise<Draft | null>;
  /** Newest first. */
  list(): Promise<Draft[]>;
  /** Does nothing once the draft is issued or discarded, so a late autosave can't bring it back. */
  save(id: string, fields: DraftFields): Promise<void>;
  discard(id: string): Promise<void>;
}

type DraftRow = Omit<Draft, 'fields'> & { fields: string };
const OWN_DRAFTS = 'SELECT id, created_at AS createdAt, fields FROM drafts WHERE author_id = ?';
const draftOf = (row: DraftRow): Draft => ({
  ...row,
  fields: JSON.parse(row.fields) as DraftFields,
});

export async function findDraft(sql: Sql, user: User, id: string): Promise<Draft | null> {
  const row = await sql.first<DraftRow>(`${OWN_DRAFTS} AND id = ?`, user.id, id);
  return row && draftOf(row);
}

export function createDrafts({ database, viewer, clock, newId, files }: Core): Drafts {
  return {
    async start(fields) {
      const author = viewer.user();
      const draft = { id: newId(), createdAt: clock.now(), fields };
      await database.write(['drafts'], (sql) =>
        sql.run(
          'INSERT INTO drafts VALUES (?, ?, ?, ?)',
          draft.id,
          author.id,
          draft.createdAt,
          JSON.stringify(fields),
        ),
      );
      return draft;
    },
    get: async (id) => findDraft(database, viewer.user(), id),
    list: async () =>
      (await database.all<DraftRow>(`${OWN_DRAFTS} ORDER BY rowid DESC`, viewer.user().id)).map(
        draftOf,
      ),
    async save(id, fields) {
      const author = viewer.user();
      await database.write(['drafts'], (sql) =>
        sql.run(
          'UPDATE drafts SET fields = ? WHERE id = ? AND author_id = ?',
          JSON.stringify(fields),
          id,
          author.id,
        ),
      );
    },
    async discard(id) {
      const author = viewer.user();
      const discarded = await database.write(['drafts', 'evidence'], async (sql) => {
        if (!(await findDraft(sql, author, id))) return false;
        await sql.run('DELETE FROM drafts WHERE id = ?', id);
        await sql.run('DELETE FROM evidence WHERE notice_id = ?', id);
        await sql.run('DELETE FROM staged_captures WHERE notice_id = ?', id);
        return true;
      });
      if (discarded) await files.remove(evidenceFolder(id));
    },
  };
}
