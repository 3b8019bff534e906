import type { EvidenceHardware } from '@/services/evidence/EvidenceHardware';

export type FakeEvidenceOptions = object;

export function fakeEvidenceHardware(_options: FakeEvidenceOptions): EvidenceHardware {
  return {} as EvidenceHardware;
}
