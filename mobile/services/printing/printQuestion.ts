import type { Stamp, User } from '@field-notices/domain';
import type { Sql } from '../database/openDatabase';
import { readPreference, writePreference } from '../database/preferences';

/** A print that the ranger has not yet vouched for. It is stored, so that a kill cannot lose it. */
export interface PrintQuestion {
  sentAt: Stamp;
  /** Only the first print of a live notice can be its service. */
  asksService: boolean;
}

const keyOf = (user: User, noticeId: string): string => `${user.id}/printQuestion/${noticeId}`;

export const readQuestion = (
  sql: Sql,
  user: User,
  noticeId: string,
): Promise<PrintQuestion | null> => readPreference<PrintQuestion>(sql, keyOf(user, noticeId));

export const saveQuestion = (
  sql: Sql,
  user: User,
  noticeId: string,
  question: PrintQuestion,
): Promise<void> => writePreference(sql, keyOf(user, noticeId), question);

export const dropQuestion = (sql: Sql, user: User, noticeId: string): Promise<void> =>
  sql.run('DELETE FROM preferences WHERE key = ?', keyOf(user, noticeId));
