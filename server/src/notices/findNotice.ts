import type { Notice } from '@field-notices/domain';
import { ApiError } from '../api/ApiError';
import type { Queries } from '../database/Database';
import type { Session } from '../sign-in/sessions';

export const noSuchNotice = (): ApiError =>
  new ApiError('notFound', 'The server does not hold this notice');

/** Another organisation's notice is as good as absent. */
export async function findNotice(
  database: Queries,
  { user }: Session,
  id: string,
): Promise<Notice> {
  const [row] = await database.query<{ body: Notice }>(
    { name: 'find-notice', text: 'select body from notices where id = $1 and org_id = $2' },
    [id, user.orgId],
  );
  if (!row) throw noSuchNotice();
  return row.body;
}
