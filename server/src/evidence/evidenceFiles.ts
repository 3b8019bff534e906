import { FILE_EXTENSIONS, type Evidence } from '@field-notices/domain';
import { join } from 'node:path';

/** Files are named for their content, so a repeated upload can never change one. */
export const evidencePath = (
  evidenceDir: string,
  { sha256, mediaType }: Pick<Evidence, 'sha256' | 'mediaType'>,
): string => join(evidenceDir, sha256.slice(0, 2), `${sha256}.${FILE_EXTENSIONS[mediaType]}`);
