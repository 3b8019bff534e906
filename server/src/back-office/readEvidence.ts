import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Evidence } from '@field-notices/domain';
import { evidencePath } from '../evidence/evidenceFiles';

export const FILES_AT_ONCE = 4;

type Reading = { bytes: Buffer<ArrayBuffer> } | { fault: string };

/** An item's file, unless it is gone or is no longer what the phone sent. */
export async function readEvidence(evidenceDir: string, evidence: Evidence): Promise<Reading> {
  const path = evidencePath(evidenceDir, evidence);
  try {
    const bytes = await readFile(path);
    const intact = createHash('sha256').update(bytes).digest('hex') === evidence.sha256;
    return intact ? { bytes } : { fault: `${path} does not match its hash` };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return { fault: `${path} ${code === 'ENOENT' ? 'is missing' : `cannot be read (${code})`}` };
  }
}
