import {
  REFERENCE_LISTS,
  type ReferenceList,
  type ReferencePage,
  type Stamp,
} from '@field-notices/domain';
import { ApiFailure } from '../api/ApiFailure';
import type { Api } from '../api/createApi';
import type { Changes } from '../database/changes';
import type { ReferenceStore } from '../reference/createReferenceStore';
import { oneAtATime } from './oneAtATime';

export type ListProgress = Record<ReferenceList, { done: number; total: number }>;

export interface DownloadProgress {
  phase: 'idle' | 'running' | 'offline' | 'failed';
  /** Why it failed. */
  message: string | null;
  /** A first download has finished, so the ranger can work. */
  ready: boolean;
  refreshedAt: Stamp | null;
  /** Null until the server has counted what is to come. */
  lists: ListProgress | null;
}

export interface ReferenceDownload {
  progress(): DownloadProgress;
  /** Carries on from the last page saved, and asks for numbers. Never rejects. */
  refresh(): Promise<void>;
}

/** A page holds the database while it is saved, so pages are small once a ranger may be working. */
const REFRESH_PAGE_SIZE = 500;

function advance(lists: ListProgress | null, page: ReferencePage): ListProgress {
  const entries = REFERENCE_LISTS.map((list) => {
    const before = lists?.[list] ?? { done: 0, total: 0 };
    const done = before.done + page[list].length + page.removed[list].length;
    const total = page.remaining ? before.done + page.remaining[list] : before.total;
    // Rows that change during a download come again, so the first count is only an estimate.
    return [list, { done, total: page.hasMore ? Math.max(done, total) : done }];
  });
  return Object.fromEntries(entries) as ListProgress;
}

export async function createReferenceDownload(
  changes: Changes,
  reference: ReferenceStore,
  api: Api,
  refill: () => Promise<void>,
): Promise<ReferenceDownload> {
  const { refreshedAt } = await reference.state();
  const ready = refreshedAt !== null;
  let progress: DownloadProgress = {
    phase: 'idle',
    message: null,
    ready,
    refreshedAt,
    lists: null,
  };

  function show(change: Partial<DownloadProgress>): void {
    progress = { ...progress, ...change };
    changes.announce(['download']);
  }

  async function download(): Promise<void> {
    const { cursor, download: begun } = await reference.state();
    const limit = progress.ready ? REFRESH_PAGE_SIZE : undefined;
    let page = await api.reference({ since: cursor ?? undefined, limit, count: true });
    for (;;) {
      // The server was restored, and this page follows a cursor that means nothing to it.
      if ((await reference.state()).download !== begun) {
        show({ lists: null });
        return download();
      }
      // The next page travels while this one is saved.
      const next = page.hasMore ? api.reference({ since: page.cursor, limit }) : null;
      next?.catch(() => undefined);
      await reference.applyPage(page);
      show({ lists: advance(progress.lists, page) });
      if (!next) return;
      page = await next;
    }
  }

  async function refresh(): Promise<void> {
    show({ phase: 'running', message: null, ...(progress.phase === 'idle' && { lists: null }) });
    try {
      await download();
      await refill();
      show({ phase: 'idle', ready: true, refreshedAt: (await reference.state()).refreshedAt });
    } catch (error) {
      if (error instanceof ApiFailure && error.kind === 'unreachable') show({ phase: 'offline' });
      else
        show({ phase: 'failed', message: error instanceof Error ? error.message : String(error) });
    }
  }

  return { progress: () => progress, refresh: oneAtATime(refresh) };
}
