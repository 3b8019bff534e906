import type { Notice } from '@field-notices/domain';
import type { Core } from '../createCore';
import type { EvidenceServices } from '../evidence/createEvidenceServices';
import { createDrafts, type Drafts } from './createDrafts';
import { issueNotice, type Terms } from './issueNotice';
import type { RecordingHardware } from './RecordingHardware';

export interface RecordingServices {
  drafts: Drafts;
  issue(draftId: string, shown: Terms): Promise<Notice>;
}

export async function createRecordingServices(
  core: Core,
  _hardware: RecordingHardware,
  _evidence: EvidenceServices,
): Promise<RecordingServices> {
  return {
    drafts: createDrafts(core),
    issue: (draftId, shown) => issueNotice(core, draftId, shown),
  };
}
