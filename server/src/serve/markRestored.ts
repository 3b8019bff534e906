import { LAST_SERIAL } from '@field-notices/domain';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { THIS_COMMIT } from '../database/commitOrder';
import type { Database } from '../database/Database';
import { revokeSessions } from '../sign-in/sessions';
import { DATABASE_HOME } from './checkDatabase';

/** 2,000 blocks: far more than a council uses between two backups. */
export const DEFAULT_SKIP = 100_000;

/**
 * The last step of a restore. It starts a new epoch, so that phones resend what they hold, and skips
 * the numbers that may have been handed out since the backup. Returns the last serial skipped.
 */
export async function markRestored(
  database: Database,
  evidenceDir: string,
  skip = DEFAULT_SKIP,
): Promise<number> {
  // Each skip is also noted outside the database, so restoring one backup twice skips further.
  const notes = join(evidenceDir, 'skipped-to');
  await mkdir(notes, { recursive: true });
  const noted = Math.max(0, ...(await readdir(notes)).map(Number).filter(Number.isInteger));

  return database.transaction(async (transaction) => {
    const [state] = await transaction.query<{ serial: number }>(
      `update server_state set epoch = gen_random_uuid(), restored_at = now(), home = ${DATABASE_HOME},
         skipped_to_serial = $2::int +
           greatest(skipped_to_serial, $1::int, (select max(last_serial) from number_counters))
       returning skipped_to_serial as serial`,
      [noted, skip],
    );
    if (!state || state.serial >= LAST_SERIAL) {
      throw new Error('That would skip every notice number that is left. Give a smaller --skip');
    }
    await writeFile(join(notes, String(state.serial)), '', { flush: true });

    // The backup may hold sessions that have since been signed out.
    await revokeSessions(transaction);
    // A new cluster counts transactions from the start again.
    await transaction.query(
      `update notice_changes set changed_in = '0' where changed_in > ${THIS_COMMIT}`,
    );
    return state.serial;
  });
}
