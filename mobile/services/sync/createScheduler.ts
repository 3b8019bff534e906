import { MINUTE_MS, epochOf } from '@field-notices/domain';
import type { Core } from '../createCore';
import type { SessionStore } from '../session/openSessionStore';
import type { Connectivity } from './createConnectivity';
import type { ReferenceDownload } from './createReferenceDownload';
import { oneAtATime } from './oneAtATime';
import { skipWaits, timeUntilDue } from './outboxQueue';
import { quietly } from './quietly';
import type { Signals } from './SyncHardware';

/** The kinds of work. Each runs one at a time, beside the others, and never rejects. */
export interface Jobs {
  send(): Promise<void>;
  refill(): Promise<void>;
  pull(): Promise<void>;
  download: ReferenceDownload;
}

export interface Scheduler {
  /** Keeps syncing while the app is open. Returns the function that stops it. */
  start(): () => void;
  /** Does all the work once, skipping any wait. Never rejects. */
  syncNow(): Promise<void>;
}

interface Surroundings {
  session: SessionStore;
  connectivity: Connectivity;
  signals: Signals;
}

const HEARTBEAT_MS = 30_000;
const PULL_EVERY_MS = 2 * MINUTE_MS;
const DOWNLOAD_EVERY_MS = 15 * MINUTE_MS;

export function createScheduler(
  { database, changes, clock, viewer }: Core,
  { send, refill, pull, download }: Jobs,
  { session, connectivity, signals }: Surroundings,
): Scheduler {
  const sendNow = quietly(async () => {
    await database.write([], skipWaits);
    await send();
  });

  const syncNow = quietly(async () => {
    if (!(await session.canSend())) return;
    await Promise.all([sendNow(), refill(), pull(), download.refresh()]);
    // One job may have found that the server was restored, which gives the others more to do.
    await Promise.all([send(), refill()]);
  });

  function start(): () => void {
    let isStopped = false;
    let beats = 0;
    let wasOnline = connectivity.isOnline();
    let cancelRetry = (): void => undefined;
    let cancelBeat = (): void => undefined;

    const sendThenWait = oneAtATime(
      quietly(async () => {
        await send();
        if (!(await session.canSend())) return;
        const waitMs = await timeUntilDue(database, viewer.user(), epochOf(clock.now()));
        cancelRetry();
        // What is due even now could not be saved, and is left to the heartbeat.
        if (waitMs && !isStopped) cancelRetry = signals.after(waitMs, () => void sendThenWait());
      }),
    );

    /** Counts beats and not minutes, so that setting the clock changes nothing. */
    const beat = quietly(async () => {
      cancelBeat = signals.after(HEARTBEAT_MS, () => void beat());
      const elapsedMs = ++beats * HEARTBEAT_MS;
      void sendThenWait();
      void refill();
      // The phone's own verdict may be wrong, so the server is asked.
      if (!connectivity.isOnline() && !(await connectivity.check())) return;
      if (!(await session.canSend())) return;
      if (elapsedMs % PULL_EVERY_MS === 0) void pull();
      const { phase } = download.progress();
      if (phase === 'offline' || elapsedMs % DOWNLOAD_EVERY_MS === 0) void download.refresh();
    });

    const wake = (): void => void syncNow().then(sendThenWait);

    const stops = [
      signals.onForeground(wake),
      signals.onConnectivity((online) => {
        const isNews = online && !connectivity.isOnline();
        connectivity.report(online);
        if (isNews) wake();
      }),
      changes.subscribe((topics) => {
        if (topics.includes('session')) wake();
        if (topics.includes('outbox')) void sendThenWait();
        if (topics.includes('numbers')) void refill();
        if (connectivity.isOnline() && !wasOnline) void sendNow();
        wasOnline = connectivity.isOnline();
      }),
    ];
    cancelBeat = signals.after(HEARTBEAT_MS, () => void beat());
    wake();

    return () => {
      isStopped = true;
      for (const stop of [...stops, cancelRetry, cancelBeat]) stop();
    };
  }

  return { start, syncNow };
}
