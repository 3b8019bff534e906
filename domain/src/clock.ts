import { DAY_MS, MINUTE_MS, epochOf, type Stamp } from './time';

/** What a device knows of its clock from the server's last reply. */
export interface ClockReading {
  /** Device time minus server time. */
  skewMs: number;
  serverEpochMs: number;
  /** When the reading was taken, on a timer that setting the clock does not move. */
  taken: { bootId: string; uptimeMs: number };
}

export interface ClockVerdict {
  state: 'right' | 'doubtful' | 'wrong';
  skewMs: number | null;
}

export const DOUBTFUL_SKEW_MS = 5 * MINUTE_MS;

/**
 * While the app keeps running, the server's time is carried forward on the uptime timer, so that
 * correcting the clock lifts a refusal with no signal. After a restart, a measured skew may since
 * have been corrected, so it only warns.
 */
export function judgeClock(
  now: Stamp,
  timer: ClockReading['taken'],
  reading: ClockReading | null,
): ClockVerdict {
  if (!reading) return { state: 'right', skewMs: null };
  const sinceServerTime = epochOf(now) - reading.serverEpochMs;
  if (sinceServerTime < -DAY_MS) return { state: 'wrong', skewMs: sinceServerTime };

  // The timer stops while a phone sleeps, so it can only show that a known skew has shrunk.
  const sameRun = timer.bootId === reading.taken.bootId;
  const carried = Math.round(sinceServerTime - (timer.uptimeMs - reading.taken.uptimeMs));
  const shrunk = sameRun && Math.abs(carried) < Math.abs(reading.skewMs);
  const known = shrunk ? carried : reading.skewMs;
  const skewMs = sinceServerTime < -DOUBTFUL_SKEW_MS ? Math.min(sinceServerTime, known) : known;

  if (sameRun && Math.abs(skewMs) > DAY_MS) return { state: 'wrong', skewMs };
  return { state: Math.abs(skewMs) > DOUBTFUL_SKEW_MS ? 'doubtful' : 'right', skewMs };
}
