import { randomUUID } from 'node:crypto';
import { createServices, type Services } from '@/app/createServices';
import { fakeEvidenceHardware, type FakeEvidenceOptions } from './evidenceHardware';
import { fakePrintingHardware, type FakePrintingOptions } from './printingHardware';
import { fakeRecordingHardware, type FakeRecordingOptions } from './recordingHardware';
import { fakeSyncHardware, type FakeSyncOptions } from './syncHardware';
import { TestClock } from './TestClock';
import { TestDisk } from './TestDisk';

export type TestDeviceOptions = FakeSyncOptions &
  FakeEvidenceOptions &
  FakeRecordingOptions &
  FakePrintingOptions & { newId?: () => string };

/** A phone with fake hardware, on which the app's real services run. */
export interface TestDevice {
  disk: TestDisk;
  clock: TestClock;
  sync: ReturnType<typeof fakeSyncHardware>;
  evidence: ReturnType<typeof fakeEvidenceHardware>;
  recording: ReturnType<typeof fakeRecordingHardware>;
  printing: ReturnType<typeof fakePrintingHardware>;
  /** Starts the app, killing any earlier run. What was stored is still there. */
  start(): Promise<Services>;
}

export function createTestDevice(options: TestDeviceOptions = {}): TestDevice {
  const disk = new TestDisk();
  const clock = new TestClock();
  const given = { ...options, clock, disk };
  const hardware = {
    sync: fakeSyncHardware(given),
    evidence: fakeEvidenceHardware(given),
    recording: fakeRecordingHardware(given),
    printing: fakePrintingHardware(given),
  };
  return {
    ...hardware,
    disk,
    clock,
    start() {
      clock.reboot();
      const core = { ...disk.open(), clock, newId: options.newId ?? randomUUID };
      return createServices({ ...hardware, core });
    },
  };
}
