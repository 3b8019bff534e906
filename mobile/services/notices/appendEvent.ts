import {
  officerOf,
  type FieldEvent,
  type Stamp,
  type User,
  type Withdrawal,
} from '@field-notices/domain';
import type { Sql } from '../database/openDatabase';
import type { CoreHardware } from '../device/ports';
import { enqueue } from '../sync/outboxRows';
import { insertEvents } from './noticeRows';

type Details<Event> = Event extends unknown
  ? Omit<Event, 'id' | 'infringementId' | 'userId' | 'officer' | 'at'>
  : never;

/** Records what a user did to an issued notice, and queues it. Announce `notices` and `outbox`. */
export async function appendEvent(
  sql: Sql,
  { clock, newId }: Pick<CoreHardware, 'clock' | 'newId'>,
  user: User,
  noticeId: string,
  details: Details<FieldEvent | Withdrawal> & { at?: Stamp },
): Promise<void> {
  const id = newId();
  await insertEvents(sql, [
    {
      id,
      infringementId: noticeId,
      userId: user.id,
      officer: officerOf(user),
      at: clock.now(),
      ...details,
    },
  ]);
  await enqueue(sql, details.action === 'withdrawn' ? 'withdrawal' : 'event', id, noticeId);
}
