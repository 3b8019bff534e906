import type { FileLink, FileStore } from '@/services/device/ports';

export class MemoryFiles implements FileStore {
  readonly contents = new Map<string, Uint8Array>();
  /** What the camera and the microphone have left, by address. The system may empty it. */
  readonly cache = new Map<string, Uint8Array>();
  /** Where the app's folder is for now. */
  home = 'file:///app-1/';
  free = 2 ** 33;

  async write(path: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > this.free) throw new Error('ENOSPC (No space left on device)');
    this.contents.set(path, bytes.slice());
  }

  async read(path: string): Promise<Uint8Array> {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`No file at ${path}`);
    return bytes.slice();
  }

  async remove(path: string): Promise<void> {
    for (const held of [path, ...this.under(path)]) this.contents.delete(held);
  }

  async list(folder: string): Promise<string[]> {
    const names = this.under(folder).map((path) =>
      path.slice(folder.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  }

  async adopt(uri: string, path: string): Promise<void> {
    const inline = /^data:.*;base64,(.*)/.exec(uri)?.[1];
    const bytes = inline ? new Uint8Array(Buffer.from(inline, 'base64')) : this.cache.get(uri);
    if (!bytes) throw new Error(`No file at ${uri}`);
    this.cache.delete(uri);
    this.contents.set(path, bytes);
  }

  async link(path: string): Promise<FileLink> {
    return { uri: this.home + path, release: () => undefined };
  }

  async freeBytes(): Promise<number> {
    return this.free;
  }

  async clearScratch(): Promise<void> {
    this.cache.clear();
  }

  /** What an image view would load from a link. */
  load(uri: string): Promise<Uint8Array> {
    return this.read(uri.replace(this.home, ''));
  }

  private under(folder: string): string[] {
    return [...this.contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  }
}
