import type { Core } from '../createCore';
import type { ReferenceStore } from '../reference/createReferenceStore';
import type { SyncHardware } from './SyncHardware';

export type SyncServices = object;

export async function createSyncServices(
  _core: Core,
  _hardware: SyncHardware,
  _reference: ReferenceStore,
): Promise<SyncServices> {
  return {};
}
