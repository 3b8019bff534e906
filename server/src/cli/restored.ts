import { LAST_SERIAL } from '@field-notices/domain';
import { Command, InvalidArgumentError } from 'commander';
import { openDatabase } from '../database/openDatabase';
import { DEFAULT_SKIP, markRestored } from '../serve/markRestored';
import { blaming, readSettings, storageSettingsSchema } from '../serve/settings';

function parseSkip(text: string): number {
  if (/^[1-9]\d*$/.test(text) && Number(text) < LAST_SERIAL) return Number(text);
  throw new InvalidArgumentError('Give a whole number of up to seven digits.');
}

export const restoredCommand = new Command('restored')
  .description('finish restoring a backup (reads DATABASE_URL and EVIDENCE_DIR)')
  .option(
    '--skip <count>',
    'more than the numbers handed out since the backup',
    parseSkip,
    DEFAULT_SKIP,
  )
  .action(async ({ skip }: { skip: number }) => {
    const settings = readSettings(storageSettingsSchema);
    const database = await openDatabase(settings.DATABASE_URL).catch(blaming('DATABASE_URL'));
    const skippedTo = await markRestored(database, settings.EVIDENCE_DIR, skip).finally(() =>
      database.close(),
    );
    console.log(`Notice numbers continue from ${skippedTo + 1}.`);
    console.log('Everyone must sign in again, and their phones will then resend what they hold.');
    console.log('Take a new backup now, then start the server.');
  });
