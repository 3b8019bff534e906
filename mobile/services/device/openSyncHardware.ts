import type { SyncHardware } from '../sync/SyncHardware';

export async function openSyncHardware(): Promise<SyncHardware> {
  return {} as SyncHardware;
}
