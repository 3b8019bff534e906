import type { FileStore } from '@/services/device/ports';

export class MemoryFiles implements FileStore {
  readonly contents = new Map<string, Uint8Array>();

  async write(path: string, bytes: Uint8Array): Promise<void> {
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

  private under(folder: string): string[] {
    return [...this.contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  }
}
