import type { Evidence } from '@field-notices/domain';
import type { Core } from '../createCore';
import { evidencePath, stagingPath, thumbnailPath } from './evidenceRows';

type Loose = Pick<Evidence, 'id' | 'infringementId' | 'mediaType'> & { seq: number; held: number };

const BATCH = 20;

/** Removes some of the files whose rows were deleted. True while there may be more. */
export async function removeLooseFiles({ database, files }: Core): Promise<boolean> {
  const batch = await database.all<Loose>(
    `SELECT seq, id, notice_id AS infringementId, media_type AS mediaType,
       EXISTS (SELECT 1 FROM evidence WHERE id = loose_files.id) AS held
     FROM loose_files ORDER BY seq LIMIT ${BATCH}`,
  );
  for (const loose of batch) {
    await files.remove(stagingPath(loose));
    // A capture that became evidence loses only its original.
    if (loose.held) continue;
    await files.remove(evidencePath(loose));
    await files.remove(thumbnailPath(loose));
  }
  const last = batch.at(-1);
  if (last) await database.run('DELETE FROM loose_files WHERE seq <= ?', last.seq);
  return batch.length === BATCH;
}
