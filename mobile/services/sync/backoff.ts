import { MINUTE_MS } from '@field-notices/domain';

const FIRST_WAITS_MS = [30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];
const LONGEST_WAIT_MS = 30 * MINUTE_MS;

export const backoffAfter = (failures: number): number =>
  FIRST_WAITS_MS[failures - 1] ?? LONGEST_WAIT_MS;

/**
 * How much of a wait remains. A clock set back to before the wait began ends it, so that no change
 * of the clock can hold anything up for longer than one more wait.
 */
export const remainingWait = (startedMs: number, waitMs: number, nowMs: number): number =>
  nowMs < startedMs ? 0 : Math.max(0, startedMs + waitMs - nowMs);
