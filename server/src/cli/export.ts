import { Command } from 'commander';
import { exportNotices } from '../back-office/export/exportNotices';
import { ARCHIVE_HELP, demoOption, withArchive } from './withArchive';

export const exportCommand = new Command('export')
  .description('write notices as CSV, with their evidence files')
  .argument('<folder>', 'a new or empty folder')
  .option('--since <cursor>', 'only what has changed since the export with this cursor.txt')
  .addOption(demoOption())
  .addHelpText('after', ARCHIVE_HELP)
  .action(async (folder: string, { since, demo }: { since?: string; demo?: string }) => {
    const { notices, files, faults } = await withArchive(demo, (archive, onProgress) =>
      exportNotices(archive, folder, { since, onProgress }),
    );
    console.log(`Exported to ${folder}. Notices: ${notices}. Evidence files: ${files}.`);
    if (faults.length > 0) throw new Error(['These files were left out:', ...faults].join('\n  '));
  });
