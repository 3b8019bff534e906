import type { RecordingHardware } from '@/services/recording/RecordingHardware';

export type FakeRecordingOptions = object;

export function fakeRecordingHardware(_options: FakeRecordingOptions): RecordingHardware {
  return {} as RecordingHardware;
}
