import type { Changes } from '../database/changes';

/** The latest evidence of whether the server can be reached. Nothing waits for it before trying. */
export interface Connectivity {
  isOnline(): boolean;
  report(online: boolean): void;
  /** Asks the server, and reports the answer. */
  check(): Promise<boolean>;
}

export function createConnectivity(
  changes: Changes,
  isReachable: () => Promise<boolean>,
): Connectivity {
  let online = false;

  function report(next: boolean): void {
    if (next === online) return;
    online = next;
    changes.announce(['sync']);
  }

  return {
    isOnline: () => online,
    report,
    async check() {
      const reachable = await isReachable();
      report(reachable);
      return reachable;
    },
  };
}
