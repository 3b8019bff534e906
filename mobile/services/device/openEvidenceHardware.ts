import type { EvidenceHardware } from '../evidence/EvidenceHardware';

export async function openEvidenceHardware(): Promise<EvidenceHardware> {
  return {} as EvidenceHardware;
}
