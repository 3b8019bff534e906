import type { SyncHardware } from '@/services/sync/SyncHardware';

export type FakeSyncOptions = object;

export function fakeSyncHardware(_options: FakeSyncOptions): SyncHardware {
  return {} as SyncHardware;
}
