import { MINUTE_MS } from '@field-notices/domain';

const FIRST_WAITS_MS = [30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];
const LONGEST_WAIT_MS = 30 * MINUTE_MS;

export const backoffAfter = (failures: number): number =>
  FIRST_WAITS_MS[failures - 1] ?? LONGEST_WAIT_MS;
