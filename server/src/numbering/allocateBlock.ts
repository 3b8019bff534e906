import { BLOCK_SIZE, LAST_SERIAL, type NumberBlock } from '@field-notices/domain';
import { eq } from 'drizzle-orm';
import { ApiError } from '../api/ApiError';
import type { Queries } from '../database/Database';
import type { Session } from '../sign-in/sessions';
import { numberBlocks } from './tables';

const UNIQUE_VIOLATION = '23505';

// Requests take turns at the counter's row. One statement keeps each turn to a single commit.
const ALLOCATE = {
  name: 'allocate-block',
  text: `
    with counter as (
      insert into number_counters as counter (org_id, last_serial)
      select $2::uuid, skipped_to_serial + ${BLOCK_SIZE} from server_state
      where not exists (select from number_blocks where id = $1)
      on conflict (org_id) do update
        set last_serial = greatest(counter.last_serial + ${BLOCK_SIZE}, excluded.last_serial)
      returning last_serial - ${BLOCK_SIZE} + 1 as first, least(last_serial, ${LAST_SERIAL}) as last
    )
    insert into number_blocks (id, org_id, device_id, requested_by, prefix, first_serial, last_serial)
    select $1, $2, $3, $4, $5, first, last from counter where first <= last`,
};

/** The next 50 numbers, or the block that this request already got. */
export async function allocateBlock(
  database: Queries,
  { user, deviceId }: Session,
  { requestId: id, prefix }: { requestId: string; prefix: string },
): Promise<NumberBlock> {
  await database
    .query(ALLOCATE, [id, user.orgId, deviceId, user.id, prefix])
    .catch((error: { code?: string }) => {
      // The same request got in just ahead. Failing has put the counter back.
      if (error.code !== UNIQUE_VIOLATION) throw error;
    });

  const [block] = await database.orm.select().from(numberBlocks).where(eq(numberBlocks.id, id));
  if (!block) {
    throw new ApiError('numbersExhausted', 'Every seven-digit notice number has been handed out');
  }
  if (block.deviceId !== deviceId) {
    throw new ApiError('conflict', 'Another device has used this request id');
  }
  return { id, deviceId, prefix: block.prefix, start: block.start, end: block.end };
}
