import type { Fix, FixListener, LocationHardware } from '@/services/recording/RecordingHardware';

export type FakeRecordingOptions = object;

/** A GPS with no fix and a geocoder with no signal, until a test says otherwise. */
export class FakeLocation implements LocationHardware {
  permitted = true;
  readonly watchers = new Set<FixListener>();
  addressAt: LocationHardware['addressAt'] = async () => '';
  private fix: Fix | null = null;

  moveTo(fix: Fix): void {
    this.fix = fix;
    this.watchers.forEach(({ onFix }) => onFix(fix));
  }

  async isPermitted(): Promise<boolean> {
    return this.permitted;
  }

  async watch(listener: FixListener): Promise<() => void> {
    if (!this.permitted) {
      listener.onDenied();
      return () => undefined;
    }
    this.watchers.add(listener);
    if (this.fix) listener.onFix(this.fix);
    return () => this.watchers.delete(listener);
  }
}

export function fakeRecordingHardware(_options: FakeRecordingOptions): { location: FakeLocation } {
  return { location: new FakeLocation() };
}
