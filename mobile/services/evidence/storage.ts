import type { FileStore } from '../device/ports';
import { Refusal } from '../Refusal';

/** Room for an original, its photo and its row, with enough left over to issue the notice. */
export const STORAGE_RESERVE_BYTES = 50 * 1024 * 1024;

export const isStorageLow = async (files: FileStore): Promise<boolean> =>
  (await files.freeBytes()) < STORAGE_RESERVE_BYTES;

export async function requireStorage(files: FileStore): Promise<void> {
  if (await isStorageLow(files)) throw new Refusal('storageFull');
}
