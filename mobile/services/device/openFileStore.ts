import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './ports';

/** Where expo-camera and expo-image-manipulator write, inside the cache. */
const SCRATCH_FOLDERS = ['Camera', 'ImageManipulator'];

const privateFile = (path: string): File => new File(Paths.document, path);

async function moveIn(source: File, path: string): Promise<void> {
  const target = privateFile(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
}

function removeAt(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

export const openFileStore = async (): Promise<FileStore> => ({
  async write(path, bytes) {
    // A write can be cut short, and a move cannot.
    const partial = Paths.join(Paths.cache, `${path.replaceAll('/', '_')}.partial`);
    try {
      new File(partial).write(bytes);
      await moveIn(new File(partial), path);
    } finally {
      removeAt(partial);
    }
  },
  read: async (path) => privateFile(path).bytes(),
  remove: async (path) => removeAt(Paths.join(Paths.document, path)),
  async list(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  adopt: (uri, path) => moveIn(new File(uri), path),
  link: async (path) => ({ uri: privateFile(path).uri, release: () => undefined }),
  freeBytes: async () => Paths.availableDiskSpace,
  async clearScratch() {
    for (const folder of SCRATCH_FOLDERS) removeAt(Paths.join(Paths.cache, folder));
  },
});
