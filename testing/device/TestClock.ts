import { randomUUID } from 'node:crypto';
import type { Clock } from '@/services/device/ports';
import { MINUTE_MS, epochOf, toStamp, type ClockReading, type Stamp } from '@field-notices/domain';

/** Runs at the real rate, from wherever it is set. */
export class TestClock implements Clock {
  private aheadMs = 0;
  private skippedMs = 0;
  private offsetMinutes = 10 * 60;
  private bootId = randomUUID();

  now(): Stamp {
    return toStamp(Date.now() + this.aheadMs, this.offsetMinutes);
  }

  timer(): ClockReading['taken'] {
    return { bootId: this.bootId, uptimeMs: performance.now() + this.skippedMs };
  }

  /** Someone sets the clock and its zone. The timer does not notice. */
  set(stamp: Stamp): void {
    this.aheadMs = epochOf(stamp) - Date.now();
    this.offsetMinutes = (Date.parse(`${stamp.slice(0, -6)}Z`) - epochOf(stamp)) / MINUTE_MS;
  }

  /** Time passes. */
  advance(ms: number): void {
    this.aheadMs += ms;
    this.skippedMs += ms;
  }

  reboot(): void {
    this.bootId = randomUUID();
  }
}
