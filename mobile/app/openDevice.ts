import { openCoreHardware } from '@/services/device/openCoreHardware';
import { openEvidenceHardware } from '@/services/device/openEvidenceHardware';
import { openPrintingHardware } from '@/services/device/openPrintingHardware';
import { openRecordingHardware } from '@/services/device/openRecordingHardware';
import { openSyncHardware } from '@/services/device/openSyncHardware';
import type { Device } from './createServices';

export async function openDevice(): Promise<Device> {
  const [core, sync, evidence, recording, printing] = await Promise.all([
    openCoreHardware(),
    openSyncHardware(),
    openEvidenceHardware(),
    openRecordingHardware(),
    openPrintingHardware(),
  ]);
  return { core, sync, evidence, recording, printing };
}
