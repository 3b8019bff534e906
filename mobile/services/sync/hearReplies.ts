import { MINUTE_MS, epochOf } from '@field-notices/domain';
import type { ReplyListener } from '../api/createTransport';
import type { Core } from '../createCore';
import { readPreference, writePreference } from '../database/preferences';
import { markBlocksStale } from '../numbering/numberBlocks';
import type { ReferenceStore } from '../reference/createReferenceStore';
import { isWorthSaving, saveClockReading } from './clockReading';
import { requeueEverything } from './outboxQueue';

const EPOCH_KEY = 'serverEpoch';

/** A reply that waited while the phone slept would make a right clock look wrong. */
const LONGEST_USEFUL_TRIP_MS = MINUTE_MS;

/** Every reply tells the server's time, and whether its data has been restored from a backup. */
export function hearReplies({ database, clock }: Core, reference: ReferenceStore): ReplyListener {
  async function meetEpoch(epoch: string): Promise<void> {
    if ((await readPreference(database, EPOCH_KEY)) === epoch) return;
    await database.write(['outbox', 'notices', 'evidence', 'numbers', 'sync'], async (sql) => {
      const known = await readPreference<string>(sql, EPOCH_KEY);
      await writePreference(sql, EPOCH_KEY, epoch);
      if (known === null || known === epoch) return;
      await requeueEverything(sql);
      await markBlocksStale(sql);
      await reference.restart(sql);
    });
  }

  return async ({ epoch, serverTime }, askedAt) => {
    await meetEpoch(epoch);
    if (!(await isWorthSaving(database, clock, serverTime))) return;
    await database.write([], async (sql) => {
      const tripMs = epochOf(clock.now()) - epochOf(askedAt);
      if (Math.abs(tripMs) < LONGEST_USEFUL_TRIP_MS) await saveClockReading(sql, clock, serverTime);
    });
  };
}
