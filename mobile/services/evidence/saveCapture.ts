import { evidenceSchema, watermarkText } from '@field-notices/domain';
import type { Core } from '../createCore';
import { isStaged, type Capture } from './captureRows';
import type { EvidenceHardware } from './EvidenceHardware';
import { attachEvidence, evidencePath, stagingPath, thumbnailPath } from './evidenceRows';

async function finalBytes(
  { files }: Core,
  { darkroom, sha256 }: EvidenceHardware,
  capture: Capture,
): Promise<{ bytes: Uint8Array; thumbnail?: Uint8Array }> {
  if (capture.copyOf) {
    const bytes = await files.read(evidencePath(capture.copyOf));
    if ((await sha256(bytes)) !== capture.copyOf.sha256) throw new Error('The photo is damaged');
    return { bytes };
  }
  if (capture.kind === 'audio') return { bytes: await files.read(stagingPath(capture)) };

  const original = await files.link(stagingPath(capture));
  try {
    const { photo, thumbnail } = await darkroom.develop(original.uri, watermarkText(capture));
    return { bytes: photo, thumbnail };
  } finally {
    original.release();
  }
}

/** Turns a staged capture into evidence: files first, then the row. It is safe to repeat. */
export async function saveCapture(
  core: Core,
  hardware: EvidenceHardware,
  capture: Capture,
): Promise<void> {
  const { database, files } = core;
  if (!(await isStaged(database, capture.id))) return;

  const { bytes, thumbnail } = await finalBytes(core, hardware, capture);
  const [sha256] = await Promise.all([
    hardware.sha256(bytes),
    files.write(evidencePath(capture), bytes),
    thumbnail && files.write(thumbnailPath(capture), thumbnail),
  ]);
  // What the server would refuse must not become part of a notice.
  const item = evidenceSchema
    .omit({ addedAfterIssue: true })
    .parse({ ...capture, sha256, sizeBytes: bytes.length });

  await database.write(['evidence', 'notices', 'outbox'], async (sql) => {
    // Its draft may have been discarded meanwhile.
    if (!(await isStaged(sql, capture.id))) return;
    await attachEvidence(sql, core, capture.user, item);
    await sql.run('DELETE FROM staged_captures WHERE id = ?', capture.id);
  });
}
