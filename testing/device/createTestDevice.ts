import { randomUUID } from 'node:crypto';
import { createServices, type Services } from '@/app/createServices';
import type { Account } from '../stand-in/StandInSessions';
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
  /** Starts the app and signs in, with the council's data and a block of numbers downloaded. */
  startSignedIn(account?: Account): Promise<Services>;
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

  function start(): Promise<Services> {
    clock.reboot();
    hardware.sync.signals.clear();
    const core = { ...disk.open(), clock, newId: options.newId ?? randomUUID };
    return createServices({ ...hardware, core });
  }

  async function startSignedIn(account = hardware.sync.account): Promise<Services> {
    hardware.sync.account = account;
    const services = await start();
    const result = await services.session.signIn();
    if (result.outcome !== 'signedIn') throw new Error(`Not signed in: ${JSON.stringify(result)}`);
    await services.sync.syncNow();
    return services;
  }

  return { ...hardware, disk, clock, start, startSignedIn };
}
