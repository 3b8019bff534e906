import type { Evidence } from '@field-notices/domain';
import type { Core } from '../createCore';
import type { FileLink } from '../device/ports';
import { Refusal } from '../Refusal';
import type { CaptureQueue } from './createCaptureQueue';
import type { EvidenceHardware } from './EvidenceHardware';
import { findHolder } from './evidenceOverview';
import { evidenceFolder, evidenceOf, evidencePath, thumbnailPath } from './evidenceRows';

export type Download = (noticeId: string, evidenceId: string) => Promise<Uint8Array>;
export type EvidenceKey = Pick<Evidence, 'id' | 'infringementId'>;

/** Links to a file, downloading it first if it was taken on another phone. */
export type OpenEvidence = (key: EvidenceKey, size: 'full' | 'thumbnail') => Promise<FileLink>;

export class DamagedDownload extends Error {
  override readonly name = 'DamagedDownload';
}

export function createEvidenceViewer(
  { database, viewer, files }: Core,
  { darkroom, sha256 }: EvidenceHardware,
  queue: CaptureQueue,
  download: Download,
): OpenEvidence {
  const downloads = new Map<string, Promise<void>>();

  async function find({ id, infringementId }: EvidenceKey): Promise<Evidence> {
    const visible = await findHolder(database, viewer.user(), infringementId);
    const evidence = (await evidenceOf(database, infringementId)).find((each) => each.id === id);
    if (!visible || !evidence) throw new Refusal('notFound');
    return evidence;
  }

  async function isOnPhone(key: EvidenceKey, path: string): Promise<boolean> {
    const folder = evidenceFolder(key.infringementId);
    return (await files.list(folder)).some((name) => path === `${folder}/${name}`);
  }

  /** Looks again in its turn, so that nothing is written for a notice that has been dropped. */
  const keep = (key: EvidenceKey, path: string, make: () => Promise<Uint8Array>): Promise<void> =>
    queue.inTurn(async () => {
      await find(key);
      if (!(await isOnPhone(key, path))) await files.write(path, await make());
    });

  async function fetchFile(evidence: Evidence): Promise<void> {
    const bytes = await download(evidence.infringementId, evidence.id);
    if ((await sha256(bytes)) !== evidence.sha256) throw new DamagedDownload(evidence.id);
    await keep(evidence, evidencePath(evidence), async () => bytes);
  }

  async function openFull(evidence: Evidence): Promise<FileLink> {
    const { id } = evidence;
    if (!(await isOnPhone(evidence, evidencePath(evidence)))) {
      if (!downloads.has(id))
        downloads.set(
          id,
          fetchFile(evidence).finally(() => downloads.delete(id)),
        );
      await downloads.get(id);
    }
    return files.link(evidencePath(evidence));
  }

  return async (key, size) => {
    const evidence = await find(key);
    if (size === 'full') return openFull(evidence);
    const path = thumbnailPath(evidence);
    if (!(await isOnPhone(evidence, path))) {
      const full = await openFull(evidence);
      await keep(evidence, path, () => darkroom.thumbnailOf(full.uri)).finally(full.release);
    }
    return files.link(path);
  };
}
