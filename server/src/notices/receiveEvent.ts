import {
  officerOf,
  type FieldEvent,
  type WithdrawRequest,
  type Withdrawal,
} from '@field-notices/domain';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../api/ApiError';
import { stampBeside } from '../api/envelope';
import type { Flag } from '../back-office/messages';
import type { Queries } from '../database/Database';
import type { Session } from '../sign-in/sessions';
import { users } from '../sign-in/tables';
import { appendStatement, appendToNotice } from './appendToNotice';
import { findNotice } from './findNotice';
import { keepIfDifferent } from './keepIfDifferent';
import { events } from './tables';
import { vouchFor } from './vouchFor';

const APPEND_EVENT = appendStatement('events', ['action']);

const appendEvent = (
  database: Queries,
  session: Session,
  event: FieldEvent | Withdrawal,
  flags: Flag[],
): Promise<boolean> =>
  appendToNotice(database, session, {
    statement: APPEND_EVENT,
    values: [event.action],
    body: event,
    message: { id: event.id, noticeId: event.infringementId, flags, type: 'event', event },
  });

export async function receiveEvent(
  database: Queries,
  session: Session,
  event: FieldEvent,
): Promise<void> {
  const noticeId = event.infringementId;
  const notice = await findNotice(database, session, noticeId);
  const flags = await vouchFor(database, session, { notice, actorId: event.userId });
  if (await appendEvent(database, session, event, flags)) return;

  const [first] = await database.orm
    .select()
    .from(events)
    .where(and(eq(events.noticeId, noticeId), eq(events.id, event.id)));
  await keepIfDifferent(database, session, {
    kind: 'event',
    body: event,
    first: first?.body,
    noticeId,
    flags,
  });
}

/** Returns the withdrawal that stands, which is the first that the server received. */
export async function receiveWithdrawal(
  database: Queries,
  session: Session,
  noticeId: string,
  request: WithdrawRequest,
): Promise<Withdrawal> {
  const { user } = session;
  const { id = randomUUID(), userId = user.id, reason } = request;
  if (user.role !== 'supervisor') {
    throw new ApiError('forbidden', 'Only a supervisor can withdraw a notice');
  }
  const notice = await findNotice(database, session, noticeId);
  const flags = await vouchFor(database, session, {
    notice,
    actorId: userId,
    supervisorOnly: true,
  });

  // If a restore forgot who withdrew it, the supervisor who delivers it answers for it.
  const [actor = user] = await database.orm
    .select()
    .from(users)
    .where(and(eq(users.id, userId), eq(users.orgId, user.orgId)));
  const withdrawal: Withdrawal = {
    id,
    infringementId: notice.id,
    userId: actor.id,
    officer: officerOf(actor),
    at: request.at ?? stampBeside(notice, new Date()),
    action: 'withdrawn',
    reason,
  };
  if (await appendEvent(database, session, withdrawal, flags)) return withdrawal;

  const [first] = await database.orm
    .select()
    .from(events)
    .where(and(eq(events.noticeId, noticeId), eq(events.action, 'withdrawn')));
  if (first?.body.action !== 'withdrawn')
    throw new ApiError('conflict', 'Another event has this id');
  return first.body;
}
