import type { Evidence, FieldEvent, Notice } from '@field-notices/domain';
import { v5 as derivedUuid } from 'uuid';
import type { Flag } from '../back-office/messages';
import type { Queries } from '../database/Database';
import type { Session } from '../sign-in/sessions';
import { appendStatement, appendToNotice } from './appendToNotice';
import { flag } from './flags';

const APPEND_CONFLICT = appendStatement('conflicts', ['kind']);

type Arrival = { noticeId: string; flags: Flag[]; first: unknown } & (
  | { kind: 'notice'; body: Notice }
  | { kind: 'event'; body: FieldEvent }
  | { kind: 'evidence'; body: Evidence }
);

/** For a record whose id is known: a retry changes nothing, and any other body is kept beside it. */
export async function keepIfDifferent(
  database: Queries,
  session: Session,
  { kind, body, first, noticeId, flags }: Arrival,
): Promise<void> {
  // Both went through the same schema, which puts their keys in one order.
  const text = JSON.stringify(body);
  if (text === JSON.stringify(first)) return;

  const heading = {
    id: derivedUuid(text, noticeId),
    noticeId,
    flags: [
      ...flags,
      flag('differentBody', `Another ${kind} arrived first with this id, and stands`),
    ],
  };
  await appendToNotice(database, session, {
    statement: APPEND_CONFLICT,
    values: [kind],
    body,
    message:
      kind === 'notice'
        ? { ...heading, type: 'conflict', notice: body }
        : kind === 'event'
          ? { ...heading, type: 'event', event: body }
          : { ...heading, type: 'evidence', evidence: body },
  });
}
