import { setTimeout as sleep } from 'node:timers/promises';
import { joinPresent } from '@field-notices/domain';
import type { Queries } from '../database/Database';
import { connectBackOffice, type BackOfficeAddress } from './connectBackOffice';
import { deliverBatch } from './deliverBatch';
import { LEASE_SECONDS, MAX_BATCH, deliveryQueue } from './deliveryQueue';

export interface PushOptions extends BackOfficeAddress {
  database: Queries;
  evidenceDir: string;
  orgId: string;
  log: { warn(details: object, message: string): void };
}

export interface BackOfficePush {
  stop(): Promise<void>;
}

/** Messages gather for this long, so that a busy server sends few requests. */
const PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 60_000;

const reasonOf = (error: unknown): string =>
  error instanceof Error
    ? joinPresent([error.message, error.cause ? reasonOf(error.cause) : ''], ': ')
    : String(error);

/**
 * Pushes queued messages at least once, in order for each notice. Every API process runs one. The
 * lease only saves repeats: order holds even if two push at once.
 */
export function startBackOfficePush(options: PushOptions): BackOfficePush {
  const { database, evidenceDir, orgId, log } = options;
  const stopping = new AbortController();
  const { signal } = stopping;
  const queue = deliveryQueue(database, orgId);
  const backOffice = connectBackOffice(options, signal);

  /** Returns whether more is due at once. */
  async function pushBatch(): Promise<boolean> {
    const batch = (await queue.lease()) ? await queue.nextBatch() : [];
    if (!batch[0]) return false;
    const renewal = setInterval(() => queue.lease().catch(warn), (LEASE_SECONDS * 1000) / 3);
    try {
      const messages = batch.map(({ message }) => message);
      const refusals = await deliverBatch(backOffice, evidenceDir, messages).catch(recordOutage);
      await queue.settle(batch, refusals);
      await queue.noteOutage(null);
      // The reasons are the back office's words, which may name people. `verify` shows them.
      if (refusals.size > 0) log.warn({ ids: [...refusals.keys()] }, 'Messages were refused');
    } finally {
      clearInterval(renewal);
    }
    return batch[0].due > batch.length || batch.length === MAX_BATCH;
  }

  async function recordOutage(error: unknown): Promise<never> {
    if (!signal.aborted) await queue.noteOutage(reasonOf(error));
    throw error;
  }

  function warn(error: unknown): void {
    if (!signal.aborted) log.warn({ reason: reasonOf(error) }, 'The back-office push must wait');
  }

  async function run(): Promise<void> {
    let pauseMs = 0;
    while (!signal.aborted) {
      try {
        pauseMs = (await pushBatch()) ? 0 : PAUSE_MS;
      } catch (error) {
        warn(error);
        pauseMs = Math.min(Math.max(pauseMs, PAUSE_MS) * 2, LONGEST_PAUSE_MS);
      }
      await sleep(pauseMs, undefined, { signal }).catch(warn);
    }
    await queue.release().catch(warn);
  }

  const running = run();
  return {
    async stop() {
      stopping.abort();
      await running;
    },
  };
}
