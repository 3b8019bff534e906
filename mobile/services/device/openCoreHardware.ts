import { localStamp } from '@field-notices/domain';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { openFileStore } from './openFileStore';
import type { CoreHardware } from './ports';

export async function openCoreHardware(): Promise<CoreHardware> {
  const bootId = randomUUID();
  return {
    sql: await openDatabaseAsync('field-notices.db'),
    clock: {
      now: () => localStamp(new Date()),
      timer: () => ({ bootId, uptimeMs: performance.now() }),
    },
    newId: randomUUID,
    files: await openFileStore(),
  };
}
