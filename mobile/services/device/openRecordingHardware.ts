import type { RecordingHardware } from '../recording/RecordingHardware';
import { location } from './location';

export async function openRecordingHardware(): Promise<RecordingHardware> {
  return { location };
}
