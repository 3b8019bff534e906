import { createStore, get, promisifyRequest, set } from 'idb-keyval';
import { Refusal } from '../Refusal';
import type { FileStore } from './ports';

const within = (folder: string): IDBKeyRange => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

/** Files as blobs in IndexedDB, keyed by path. */
export async function openFileStore(): Promise<FileStore> {
  const store = createStore('field-notices-files', 'files');
  // Asks the browser not to evict the app's data when the disk runs low.
  void navigator.storage.persist();

  const put = (path: string, file: Blob): Promise<void> =>
    set(path, file, store).catch((cause?: DOMException) => {
      throw cause?.name === 'QuotaExceededError' ? new Refusal('storageFull', { cause }) : cause;
    });

  async function fileAt(path: string): Promise<Blob> {
    const file = await get<Blob>(path, store);
    if (!file) throw new Error(`No file at ${path}`);
    return file;
  }

  return {
    write: (path, bytes) => put(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
    read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
    remove: (path) =>
      store('readwrite', (files) => {
        files.delete(path);
        files.delete(within(path));
        return promisifyRequest<undefined>(files.transaction);
      }),
    async list(folder) {
      const paths = await store('readonly', (files) =>
        promisifyRequest(files.getAllKeys(within(folder))),
      );
      const names = paths.map((path) =>
        String(path)
          .slice(folder.length + 1)
          .replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    async adopt(uri, path) {
      await put(path, await (await fetch(uri)).blob());
      URL.revokeObjectURL(uri);
    },
    async link(path) {
      const uri = URL.createObjectURL(await fileAt(path));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    // A browser's captures are held in memory, and go with the page.
    clearScratch: async () => undefined,
  };
}
