import type { BrowserContext } from '@playwright/test';
import { isLoopback } from '../../server/src/api/isLoopback';

const leavesLoopback = ({ protocol, hostname }: URL) =>
  /^(http|ws)s?:$/.test(protocol) && !isLoopback(hostname);

/** Adds to `faults` each uncaught error in a page, and each request that leaves this machine. */
export function watchForFaults(context: BrowserContext, faults: string[]) {
  context.on('weberror', (thrown) => faults.push(thrown.error().stack || String(thrown.error())));
  context.on('request', (request) => {
    if (leavesLoopback(new URL(request.url()))) faults.push(`Request to ${request.url()}`);
  });
}
