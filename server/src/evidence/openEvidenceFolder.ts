import { DAY_MS, type Evidence } from '@field-notices/domain';
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '../api/ApiError';
import { evidencePath } from './evidenceFiles';

const WRITE_BUFFER_BYTES = 1024 * 1024;

export interface EvidenceFolder {
  /** Resolves once the file would survive a power cut. Refuses bytes that are not as described. */
  save(evidence: Evidence, bytes: Readable): Promise<void>;
}

async function syncFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** A killed process leaves its partial uploads. Newer ones may belong to a process that is alive. */
async function removeAbandoned(incoming: string): Promise<void> {
  for (const name of await readdir(incoming)) {
    const path = join(incoming, name);
    const file = await stat(path).catch(() => undefined);
    if (file && Date.now() - file.mtimeMs > DAY_MS) await rm(path, { force: true });
  }
}

async function writeChecked(path: string, evidence: Evidence, bytes: Readable): Promise<void> {
  const hash = createHash('sha256');
  const file = createWriteStream(path, {
    mode: 0o640,
    flush: true,
    highWaterMark: WRITE_BUFFER_BYTES,
  });
  const written = pipeline(bytes, file);
  bytes.on('data', (chunk: Buffer) => hash.update(chunk));
  await written.catch((error: NodeJS.ErrnoException) => {
    // Only the disk's errors name a system call. The rest are the upload's.
    throw error.syscall ? error : new ApiError('hashMismatch', 'The upload was cut short');
  });
  if (file.bytesWritten !== evidence.sizeBytes || hash.digest('hex') !== evidence.sha256) {
    throw new ApiError('hashMismatch', 'The file differs from its stated size or SHA-256');
  }
}

/** Several processes can share the folder: a file appears under its name whole, or not at all. */
export async function openEvidenceFolder(root: string): Promise<EvidenceFolder> {
  const incoming = join(root, 'incoming');
  await mkdir(incoming, { recursive: true, mode: 0o750 });
  await removeAbandoned(incoming);
  const durableFolders = new Set<string>();

  async function makeFolder(path: string): Promise<void> {
    if (durableFolders.has(path)) return;
    await mkdir(path, { recursive: true, mode: 0o750 });
    await syncFolder(root);
    durableFolders.add(path);
  }

  return {
    async save(evidence, bytes) {
      const [partial, path] = [join(incoming, randomUUID()), evidencePath(root, evidence)];
      try {
        await writeChecked(partial, evidence, bytes);
        await makeFolder(dirname(path));
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await syncFolder(dirname(path));
    },
  };
}
