import { LOW_NUMBERS, type BlockRequest } from '@field-notices/domain';
import type { Api } from '../api/createApi';
import type { Core } from '../createCore';
import type { Sql } from '../database/openDatabase';
import { readPreference, writePreference } from '../database/preferences';
import { findOrganisation } from '../reference/referenceRows';
import { findInstallationId } from '../session/installation';
import { closeStaleBlocks, numbersLeft, saveBlock } from './numberBlocks';

const REQUEST_KEY = 'blockRequest';

async function isLow(sql: Sql): Promise<boolean> {
  const refillLevel = (await findOrganisation(sql))?.refillLevel ?? LOW_NUMBERS;
  return (await numbersLeft(sql, { countStale: false })) <= refillLevel;
}

/** Asks for blocks until more numbers are left than the council's refill level. */
export async function refillNumbers({ database, newId }: Core, api: Api): Promise<void> {
  /** Saved before it is sent, so that a lost reply is asked for again and burns no block. */
  async function requestFor(deviceId: string): Promise<BlockRequest> {
    const unanswered = await readPreference<BlockRequest>(database, REQUEST_KEY);
    if (unanswered?.deviceId === deviceId) return unanswered;
    const request = { requestId: newId(), deviceId };
    await database.write([], (sql) => writePreference(sql, REQUEST_KEY, request));
    return request;
  }

  while (await isLow(database)) {
    const deviceId = await findInstallationId(database);
    if (!deviceId) return;
    const { block } = await api.requestBlock(await requestFor(deviceId));
    await database.write(['numbers'], async (sql) => {
      await saveBlock(sql, block);
      await writePreference(sql, REQUEST_KEY, null);
      if (!(await isLow(sql))) await closeStaleBlocks(sql);
    });
  }
}
