import {
  blockReplySchema,
  formatNoticeNumber,
  noticePageSchema,
  noticeReceiptSchema,
} from '@field-notices/domain';
import { asc, eq } from 'drizzle-orm';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import type { ApiOptions } from '../../src/api/buildApi';
import { deliveries } from '../../src/back-office/tables';
import type { Database } from '../../src/database/Database';
import { createTestApi, type SignInAs } from './createTestApi';
import { openTestDatabase } from './openTestDatabase';
import { askForBlock, get, putNotice, type ApiRequest } from './requests';
import { noticeBy, setUpCouncil } from './samples';

/** A council that is ready to issue, for one test. */
export async function createCouncil(database: Database, options: Partial<ApiOptions> = {}) {
  const api = await createTestApi({ database, ...options });
  onTestFinished(() => api.close());
  await setUpCouncil(database, api.orgId);

  async function signIn(as?: SignInAs) {
    const officer = await api.signIn(as);
    const send = (request: ApiRequest) =>
      api.app.inject({ ...request, headers: { ...request.headers, ...officer.headers } });
    const { block } = blockReplySchema.parse((await send(askForBlock(officer.deviceId))).json());
    let serial = block.start;
    const write = (changes?: object) =>
      noticeBy(officer, formatNoticeNumber('KC', serial++), changes);
    return {
      ...officer,
      send,
      block,
      /** A notice with this device's next number, not yet sent. */
      write,
      async issue(changes?: object) {
        const notice = write(changes);
        noticeReceiptSchema.parse((await send(putNotice(notice))).json());
        return notice;
      },
      list: async (query?: Record<string, string>, path = '/infringements') =>
        noticePageSchema.parse((await send(get(path, query))).json()),
    };
  }

  /** What waits for the back office, in order. */
  async function queued() {
    const rows = await database.orm
      .select()
      .from(deliveries)
      .where(eq(deliveries.orgId, api.orgId))
      .orderBy(asc(deliveries.sequence));
    return rows.map(({ message }) => message);
  }

  const flagCodes = async () => (await queued()).map(({ flags }) => flags.map(({ code }) => code));
  return { ...api, signIn, queued, flagCodes };
}

export type Council = Awaited<ReturnType<typeof createCouncil>>;
export type Officer = Awaited<ReturnType<Council['signIn']>>;

/** Opens one database for the file, and returns the function that puts a new council on it. */
export function councilsOnOneDatabase() {
  let database: Database;
  beforeAll(async () => {
    database = await openTestDatabase();
  });
  afterAll(() => database.close());
  return (options?: Partial<ApiOptions>) => createCouncil(database, options);
}

/** `200`, or a refusal such as `403 forbidden`. */
export const outcomeOf = (reply: { statusCode: number; json(): { code?: string } }) =>
  reply.statusCode < 300 ? String(reply.statusCode) : `${reply.statusCode} ${reply.json().code}`;
