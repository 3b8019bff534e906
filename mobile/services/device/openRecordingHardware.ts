import type { RecordingHardware } from '../recording/RecordingHardware';

export async function openRecordingHardware(): Promise<RecordingHardware> {
  return {} as RecordingHardware;
}
