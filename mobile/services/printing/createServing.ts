import {
  cleanText,
  serviceSchema,
  stateOf,
  subjectSummary,
  type Notice,
  type Service,
  type User,
} from '@field-notices/domain';
import type { Core } from '../createCore';
import type { Sql } from '../database/openDatabase';
import { appendEvent } from '../notices/appendEvent';
import { eventsOf, findNotice } from '../notices/noticeRows';
import { Refusal } from '../Refusal';
import { dropQuestion, readQuestion } from './printQuestion';

export type Posting = Extract<Service, { method: 'post' }>;

/** The viewer's notices that are neither printed nor marked to be posted. */
export interface Unprinted {
  count: number;
  latest: { id: string; noticeNumber: string; summary: string }[];
}

/** Records what became of a notice's paper. Only the ranger's word counts as printing. */
export interface Serving {
  /** Answers the waiting question. A second answer does nothing. */
  confirmPrinted(noticeId: string, service: Service | null): Promise<void>;
  denyPrinted(noticeId: string): Promise<void>;
  markToBePosted(noticeId: string, posting: Posting): Promise<void>;
  unprinted(limit: number): Promise<Unprinted>;
}

export function createServing(core: Core): Serving {
  const { database, viewer } = core;

  async function record(
    noticeId: string,
    work: (sql: Sql, user: User) => Promise<void>,
  ): Promise<void> {
    const user = viewer.user();
    await database.write(['notices', 'outbox', 'preferences'], async (sql) => {
      if (!(await findNotice(sql, user, noticeId))) throw new Refusal('notFound');
      await work(sql, user);
    });
  }

  /** The first service stands. */
  async function serve(sql: Sql, user: User, noticeId: string, given: Service): Promise<void> {
    if (stateOf(await eventsOf(sql, noticeId)).service) return;
    // Parsed, so that the phone never queues what the server would refuse.
    const service = serviceSchema.parse(
      given.method === 'post' ? { ...given, note: cleanText(given.note) } : given,
    );
    await appendEvent(sql, core, user, noticeId, { action: 'served', service });
  }

  return {
    confirmPrinted: (noticeId, service) =>
      record(noticeId, async (sql, user) => {
        const question = await readQuestion(sql, user, noticeId);
        if (!question) return;
        await dropQuestion(sql, user, noticeId);
        // Dated when it went to the printer, as the answer may come much later.
        await appendEvent(sql, core, user, noticeId, { action: 'printed', at: question.sentAt });
        if (service && question.asksService) await serve(sql, user, noticeId, service);
      }),

    denyPrinted: (noticeId) => record(noticeId, (sql, user) => dropQuestion(sql, user, noticeId)),

    markToBePosted: (noticeId, posting) =>
      record(noticeId, async (sql, user) => {
        if (stateOf(await eventsOf(sql, noticeId)).withdrawal) return;
        await serve(sql, user, noticeId, posting);
      }),

    async unprinted(limit) {
      // CROSS JOIN keeps the short table outermost, however many notices the phone holds.
      const rows = await database.all<{ snapshot: string; count: number }>(
        `SELECT snapshot, count FROM notices JOIN (
           SELECT seq, count(*) OVER () AS count
           FROM unserved_notices CROSS JOIN notices ON notices.id = notice_id
           WHERE issued_by = ? ORDER BY seq DESC LIMIT ?
         ) USING (seq) ORDER BY seq DESC`,
        viewer.user().id,
        limit,
      );
      const latest = rows.map(({ snapshot }) => {
        const notice = JSON.parse(snapshot) as Notice;
        return {
          id: notice.id,
          noticeNumber: notice.noticeNumber,
          summary: subjectSummary(notice),
        };
      });
      return { count: rows[0]?.count ?? 0, latest };
    },
  };
}
