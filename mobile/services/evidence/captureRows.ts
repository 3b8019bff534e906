import {
  EVIDENCE_LIMITS,
  type Evidence,
  type EvidenceKind,
  type User,
} from '@field-notices/domain';
import type { Sql } from '../database/openDatabase';
import { noRoomFor } from './evidenceRows';

/** All that is known of a shot or a clip before its final bytes exist. */
export interface Capture extends Omit<Evidence, 'sha256' | 'sizeBytes' | 'addedAfterIssue'> {
  /** Who to save it as, since a restart may find someone else signed in. */
  user: User;
  /** Where the camera left it, for a run that is killed before it is moved. */
  cacheUri?: string;
  /** A photo of another notice, whose bytes this takes as they are. */
  copyOf?: Evidence;
}

export async function stagedCaptures(sql: Sql, noticeId: string): Promise<Capture[]> {
  const rows = await sql.all<{ body: string }>(
    'SELECT body FROM staged_captures WHERE notice_id = ? ORDER BY seq',
    noticeId,
  );
  return rows.map(({ body }) => JSON.parse(body) as Capture);
}

export const isStaged = async (sql: Sql, id: string): Promise<boolean> =>
  (await sql.first('SELECT 1 FROM staged_captures WHERE id = ?', id)) !== null;

/** How many more a notice can take, counting those still being saved. */
export async function roomFor(sql: Sql, noticeId: string, kind: EvidenceKind): Promise<number> {
  const held = await sql.all(
    `SELECT id FROM evidence WHERE notice_id = ? AND kind = ?
     UNION SELECT id FROM staged_captures WHERE notice_id = ? AND body ->> 'kind' = ?`,
    noticeId,
    kind,
    noticeId,
    kind,
  );
  return Math.max(0, EVIDENCE_LIMITS[kind] - held.length);
}

export async function insertCapture(sql: Sql, capture: Capture): Promise<void> {
  const { id, infringementId, kind } = capture;
  if ((await roomFor(sql, infringementId, kind)) === 0) throw noRoomFor(kind);
  await sql.run(
    'INSERT INTO staged_captures (id, notice_id, body) VALUES (?, ?, ?)',
    id,
    infringementId,
    JSON.stringify(capture),
  );
}
