import { Command } from 'commander';
import { verifyRecords, type Finding } from '../back-office/verify/verifyRecords';
import { ARCHIVE_HELP, demoOption, withArchive } from './withArchive';

const LABELS: Record<Finding['kind'], string> = {
  damaged: 'Damaged or lost',
  notUploaded: 'Not yet uploaded',
  flagged: 'Flagged',
  undelivered: 'Undelivered',
};

/** One line each, since a detail may quote a phone or the back office. */
const print = ({ kind, noticeNumber, detail }: Finding): void =>
  console.log(`${noticeNumber}  ${LABELS[kind].padEnd(16)}  ${detail.replace(/\p{Cc}+/gu, ' ')}`);

export const verifyCommand = new Command('verify')
  .description('recheck every evidence hash, and list what needs attention')
  .addOption(demoOption())
  .addHelpText('after', `${ARCHIVE_HELP}\nIt fails only if a stored file is damaged or lost.`)
  .action(async ({ demo }: { demo?: string }) => {
    const { notices, files, counts, push } = await withArchive(demo, (archive, onProgress) =>
      verifyRecords(archive, print, onProgress),
    );
    console.log(`Notices checked: ${notices}. Evidence files checked: ${files}.`);
    const kinds = Object.keys(LABELS) as Finding['kind'][];
    console.log(kinds.map((kind) => `${LABELS[kind]}: ${counts[kind]}.`).join(' '));
    if (!push) console.log('No server has pushed to a back office, so deliveries are not listed.');
    if (push?.outage) console.log(`The last push failed: ${push.outage}`);
    if (counts.damaged > 0) throw new Error('Restore the damaged or lost files from a backup.');
  });
