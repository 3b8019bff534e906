import type { Notice } from '@field-notices/domain';
import type { BackOfficeMessage } from '../back-office/messages';
import { THIS_COMMIT } from '../database/commitOrder';
import type { Prepared, Queries } from '../database/Database';
import type { Session } from '../sign-in/sessions';

/** The statement for a table with `receivedColumns`, and these columns of its own. */
export const appendStatement = (table: string, columns: string[]): Prepared => ({
  name: `append-${table}`,
  text: `
    with stored as (
      insert into ${table} (notice_id, id, body, flags, delivered_by, ${columns.join(', ')})
      values ($1, $2, $3, $4, $5, ${columns.map((_, index) => `$${index + 8}`).join(', ')})
      on conflict do nothing returning notice_id
    ), changed as (
      update notice_changes set changed_in = ${THIS_COMMIT}
      where notice_id = $1 and exists (select from stored)
    )
    insert into deliveries (org_id, notice_id, message)
    select $6, notice_id, $7 from stored returning sequence`,
});

export interface Addition {
  statement: Prepared;
  /** For the statement's own columns. */
  values: unknown[];
  body: Pick<Notice, 'id'>;
  /** Gives the row its id and its flags. */
  message: BackOfficeMessage;
}

/**
 * Stores a row, moves its notice to the end of the phones' feed and queues it for the back office,
 * in one commit. Returns false, having changed nothing, if a unique index already has its like.
 */
export async function appendToNotice(
  database: Queries,
  { user }: Session,
  { statement, values, body, message }: Addition,
): Promise<boolean> {
  const queued = await database.query(statement, [
    message.noticeId,
    message.id,
    JSON.stringify(body),
    JSON.stringify(message.flags),
    user.id,
    user.orgId,
    JSON.stringify(message),
    ...values,
  ]);
  return queued.length > 0;
}
