import {
  stateOf,
  withdrawReasonSchema,
  type AuditEvent,
  type Notice,
  type NoticeState,
  type SyncState,
} from '@field-notices/domain';
import type { Core } from '../createCore';
import { Refusal } from '../Refusal';
import { SYNC_STATE_SQL } from '../sync/outboxRows';
import { appendEvent } from './appendEvent';
import { eventsOf, findNotice } from './noticeRows';

interface Delivery {
  syncState: SyncState;
  backOfficeId: string | null;
  lastError: string | null;
}

/** An issued notice with all that has happened to it. */
export interface NoticeView extends NoticeState, Delivery {
  notice: Notice;
  events: AuditEvent[];
  /** Withdrawn on this phone, and not yet accepted by the server. */
  withdrawalUnconfirmed: boolean;
}

export interface Notices {
  /** Null for a draft, and for a notice that the viewer may not see. */
  get(id: string): Promise<NoticeView | null>;
  withdraw(id: string, reason: string): Promise<void>;
}

export function createNotices(core: Core): Notices {
  const { database, viewer } = core;
  return {
    async get(id) {
      const notice = await findNotice(database, viewer.user(), id);
      const delivery = await database.first<Delivery & { withdrawing: number }>(
        `SELECT ${SYNC_STATE_SQL} AS syncState,
           (SELECT remote_id FROM receipts WHERE item_id = notices.id) AS backOfficeId,
           (SELECT last_error FROM outbox WHERE notice_id = notices.id AND last_error IS NOT NULL
            ORDER BY state = 'refused' DESC, seq LIMIT 1) AS lastError,
           EXISTS (SELECT 1 FROM outbox WHERE notice_id = notices.id AND kind = 'withdrawal') AS withdrawing
         FROM notices WHERE id = ?`,
        id,
      );
      if (!notice || !delivery) return null;
      const { withdrawing, ...sent } = delivery;
      const events = await eventsOf(database, id);
      return {
        notice,
        events,
        ...stateOf(events),
        ...sent,
        withdrawalUnconfirmed: withdrawing === 1,
      };
    },

    async withdraw(id, typedReason) {
      const user = viewer.enabledUser();
      if (user.role !== 'supervisor') throw new Refusal('supervisorOnly');
      const { data: reason } = withdrawReasonSchema.safeParse(typedReason);
      if (reason === undefined) throw new Refusal('reasonTooShort');
      await database.write(['notices', 'outbox'], async (sql) => {
        if (!(await findNotice(sql, user, id))) throw new Refusal('notFound');
        if (stateOf(await eventsOf(sql, id)).withdrawal) return;
        await appendEvent(sql, core, user, id, { action: 'withdrawn', reason });
      });
    },
  };
}
