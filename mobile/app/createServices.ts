import { createCore, type Core } from '@/services/createCore';
import type { CoreHardware } from '@/services/device/ports';
import {
  createEvidenceServices,
  type EvidenceServices,
} from '@/services/evidence/createEvidenceServices';
import type { EvidenceHardware } from '@/services/evidence/EvidenceHardware';
import { createNotices, type Notices } from '@/services/notices/createNotices';
import { createNoticeList, type NoticeList } from '@/services/notices/noticeList';
import {
  createPrintingServices,
  type PrintingServices,
} from '@/services/printing/createPrintingServices';
import type { PrintingHardware } from '@/services/printing/PrintingHardware';
import {
  createRecordingServices,
  type RecordingServices,
} from '@/services/recording/createRecordingServices';
import type { RecordingHardware } from '@/services/recording/RecordingHardware';
import { createLookups, type Lookups } from '@/services/reference/createLookups';
import {
  createReferenceStore,
  type ReferenceStore,
} from '@/services/reference/createReferenceStore';
import { createSyncServices, type SyncServices } from '@/services/sync/createSyncServices';
import type { SyncHardware } from '@/services/sync/SyncHardware';

/** All that the services need from a phone, a browser or a test. */
export interface Device {
  core: CoreHardware;
  sync: SyncHardware;
  evidence: EvidenceHardware;
  recording: RecordingHardware;
  printing: PrintingHardware;
}

export interface Services
  extends Core, SyncServices, EvidenceServices, RecordingServices, PrintingServices {
  reference: ReferenceStore;
  lookups: Lookups;
  notices: Notices;
  noticeList: NoticeList;
}

/** The one place where services are put together. */
export async function createServices(device: Device): Promise<Services> {
  const core = await createCore(device.core);
  const reference = createReferenceStore(core);
  const notices = createNotices(core);
  const sync = await createSyncServices(core, device.sync, reference);
  const evidence = await createEvidenceServices(core, device.evidence, sync);
  return {
    ...core,
    ...sync,
    ...evidence,
    ...(await createRecordingServices(core, device.recording, evidence)),
    ...(await createPrintingServices(core, device.printing, notices)),
    reference,
    lookups: createLookups(core),
    notices,
    noticeList: createNoticeList(core),
  };
}
