import { localStamp } from '@field-notices/domain';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { openFileStore } from './openFileStore';
import type { CoreHardware } from './ports';

// Kept for a second try at starting. On Android, opening again gives a second handle to the same
// connection, and collecting the first handle closes both.
let connection: SQLiteDatabase | undefined;

export async function openCoreHardware(): Promise<CoreHardware> {
  const bootId = randomUUID();
  connection ??= await openDatabaseAsync('field-notices.db');
  return {
    sql: connection,
    clock: {
      now: () => localStamp(new Date()),
      timer: () => ({ bootId, uptimeMs: performance.now() }),
    },
    newId: randomUUID,
    files: await openFileStore(),
  };
}
