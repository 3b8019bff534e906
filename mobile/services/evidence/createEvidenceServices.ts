import type { Core } from '../createCore';
import type { SyncServices } from '../sync/createSyncServices';
import type { EvidenceHardware } from './EvidenceHardware';

export type EvidenceServices = object;

export async function createEvidenceServices(
  _core: Core,
  _hardware: EvidenceHardware,
  _sync: SyncServices,
): Promise<EvidenceServices> {
  return {};
}
