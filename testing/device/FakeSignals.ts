import type { Signals } from '@/services/sync/SyncHardware';
import type { TestClock } from './TestClock';

interface Timer {
  dueMs: number;
  listener: () => void;
}

/** Timers fire only in `elapse`, so no test waits for one and none is left running. */
export class FakeSignals implements Signals {
  private readonly connectivity = new Set<(online: boolean) => void>();
  private readonly foreground = new Set<() => void>();
  private readonly timers = new Set<Timer>();
  private elapsedMs = 0;
  private online = true;

  constructor(private readonly clock: TestClock) {}

  onConnectivity(listener: (online: boolean) => void): () => void {
    this.connectivity.add(listener);
    listener(this.online);
    return () => this.connectivity.delete(listener);
  }

  onForeground(listener: () => void): () => void {
    this.foreground.add(listener);
    return () => this.foreground.delete(listener);
  }

  after(delayMs: number, listener: () => void): () => void {
    const timer = { dueMs: this.elapsedMs + delayMs, listener };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** What the phone says of its network, true or not. */
  report(online: boolean): void {
    this.online = online;
    for (const listener of this.connectivity) listener(online);
  }

  returnToApp(): void {
    for (const listener of this.foreground) listener();
  }

  /** Moves the clock on. `settle` is awaited after each timer, so that its work can set the next. */
  async elapse(ms: number, settle: () => Promise<unknown>): Promise<void> {
    const endMs = this.elapsedMs + ms;
    for (;;) {
      await settle();
      const [next] = [...this.timers].sort((a, b) => a.dueMs - b.dueMs);
      const untilMs = Math.min(next?.dueMs ?? endMs, endMs);
      this.clock.advance(untilMs - this.elapsedMs);
      this.elapsedMs = untilMs;
      if (!next || next.dueMs > endMs) return;
      this.timers.delete(next);
      next.listener();
    }
  }

  /** A killed app hears nothing more. */
  clear(): void {
    for (const listeners of [this.connectivity, this.foreground, this.timers]) listeners.clear();
  }
}
