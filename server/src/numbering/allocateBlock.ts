import { BLOCK_SIZE, LAST_SERIAL, type NumberBlock } from '@field-notices/domain';
import { eq } from 'drizzle-orm';
import { ApiError } from '../api/ApiError';
import type { Database } from '../database/Database';
import { serverState } from '../database/tables';
import type { Session } from '../sign-in/sessions';
import { numberBlocks, numberCounters } from './tables';

/** The next 50 numbers, or the block that this request already got. */
export function allocateBlock(
  database: Database,
  { user: { id: requestedBy, orgId }, deviceId }: Session,
  { requestId: id, prefix }: { requestId: string; prefix: string },
): Promise<NumberBlock> {
  return database.transaction(async ({ orm }) => {
    // Writing the counter's row makes the organisation's requests take turns.
    const [counter] = await orm
      .insert(numberCounters)
      .values({ orgId, lastSerial: 0 })
      .onConflictDoUpdate({ target: numberCounters.orgId, set: { orgId } })
      .returning();

    const [known] = await orm.select().from(numberBlocks).where(eq(numberBlocks.id, id));
    if (known && known.deviceId !== deviceId) {
      throw new ApiError('conflict', 'Another device has used this request id');
    }
    if (known) return { id, deviceId, prefix: known.prefix, start: known.start, end: known.end };

    const [state] = await orm.select().from(serverState);
    const start = Math.max(counter?.lastSerial ?? 0, state?.skippedToSerial ?? 0) + 1;
    if (start > LAST_SERIAL) {
      throw new ApiError('numbersExhausted', 'Every seven-digit notice number has been handed out');
    }
    const end = Math.min(start + BLOCK_SIZE - 1, LAST_SERIAL);
    const block = { id, deviceId, prefix, start, end };
    await orm
      .update(numberCounters)
      .set({ lastSerial: end })
      .where(eq(numberCounters.orgId, orgId));
    await orm.insert(numberBlocks).values({ ...block, orgId, requestedBy });
    return block;
  });
}
