import { epochOf } from '@field-notices/domain';
import { ApiFailure } from '../api/ApiFailure';
import type { Api } from '../api/createApi';
import type { Core } from '../createCore';
import type { Topic } from '../database/changes';
import type { SessionStore } from '../session/openSessionStore';
import type { Connectivity } from './createConnectivity';
import { saveLastSync } from './lastSync';
import {
  clearSending,
  deferDue,
  markDelivered,
  markFailed,
  markSending,
  nextDue,
  type OutboxItem,
} from './outboxQueue';
import { sendItem, type KeepReceipt } from './sendItem';

export interface Sender {
  api: Api;
  session: SessionStore;
  connectivity: Connectivity;
  onBusy(busy: boolean): void;
}

const TOPICS: Topic[] = ['outbox', 'notices', 'evidence', 'sync'];

/** After a restore, the notice that an item belongs to may be still to come from another phone. */
const isFinal = (error: unknown): boolean =>
  error instanceof ApiFailure && error.kind === 'refused' && error.code !== 'notFound';

/** Sends what is due, one item at a time, until nothing is or the server is out of reach. */
export async function drainOutbox(
  core: Core,
  { api, session, connectivity, onBusy }: Sender,
): Promise<void> {
  const { database, viewer, clock } = core;
  const nowMs = (): number => epochOf(clock.now());

  /** Whether the next item would only fail in the same way. */
  async function stopsEverything(error: unknown): Promise<boolean> {
    if (!(error instanceof ApiFailure)) return false;
    if (error.code === 'rateLimited') return true;
    return error.kind === 'unreachable' && !(await connectivity.check());
  }

  async function noteFailure(item: OutboxItem, error: unknown): Promise<void> {
    if (error instanceof ApiFailure && error.kind === 'unauthenticated') {
      return database.write(TOPICS, clearSending);
    }
    const allMustWait = await stopsEverything(error);
    const atMs = nowMs();
    const state = isFinal(error) ? 'refused' : 'retrying';
    const message = error instanceof Error ? error.message : String(error);
    await database.write(TOPICS, async (sql) => {
      await markFailed(sql, item, { state, message, atMs });
      if (allMustWait) await deferDue(sql, item, atMs);
    });
  }

  async function deliver(item: OutboxItem): Promise<void> {
    if (item.kind === 'evidence') await database.write(TOPICS, (sql) => markSending(sql, item));
    let keepReceipt: KeepReceipt;
    try {
      keepReceipt = await sendItem(core, api, item);
    } catch (error) {
      return noteFailure(item, error);
    }
    await database.write(TOPICS, async (sql) => {
      await keepReceipt(sql);
      await markDelivered(sql, item);
      await saveLastSync(sql, clock);
    });
  }

  try {
    while (await session.canSend()) {
      const item = await nextDue(database, viewer.user(), nowMs());
      if (!item) return;
      onBusy(true);
      await deliver(item);
    }
  } finally {
    onBusy(false);
  }
}
