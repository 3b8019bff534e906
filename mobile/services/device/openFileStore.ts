import type { FileStore } from './ports';

export async function openFileStore(): Promise<FileStore> {
  return {} as FileStore;
}
