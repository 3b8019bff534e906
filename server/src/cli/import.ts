import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { describeReport } from '../reference/import/describeReport';
import type { ImportRequest } from '../reference/import/importFile';
import {
  IMPORT_KINDS,
  type ImportKind,
  type ImportOptions,
} from '../reference/import/importOptions';
import { countOf, emptyReport, type ImportReport } from '../reference/import/importReport';
import { readList } from '../reference/import/readList';
import { readSettings } from '../reference/import/readSettings';
import { sendFile } from '../reference/import/sendFile';

interface Flags extends Partial<ImportOptions> {
  server: string;
  dryRun?: boolean;
}

function addPair(pair: string, pairs: string[] = []): string[] {
  if (!/^[^=]+=/.test(pair)) throw new InvalidArgumentError('Write it as field=value.');
  return [...pairs, pair];
}

function showProgress(rowsRead: number): void {
  const line = `${countOf(rowsRead, 'row')} read…`;
  process.stderr.write(process.stderr.isTTY ? `${line}\r` : `${line}\n`);
}

async function* jsonLines(
  { kind, path, options }: ImportRequest,
  report: ImportReport,
): AsyncGenerator<string> {
  if (kind === 'organisation') {
    yield `${JSON.stringify(await readSettings(path, options, report))}\n`;
    return;
  }
  for await (const { records } of readList(kind, path, options, report)) {
    yield records.map((record) => `${JSON.stringify(record)}\n`).join('');
  }
}

async function printRecords(request: ImportRequest): Promise<ImportReport> {
  const report = emptyReport();
  await pipeline(jsonLines(request, report), process.stdout, { end: false }).catch(
    (error: NodeJS.ErrnoException) => {
      // `| head` has seen enough.
      if (error.code === 'EPIPE') process.exit(0);
      throw error;
    },
  );
  return report;
}

async function runImport(kind: ImportKind, path: string, flags: Flags): Promise<void> {
  const { server: address, dryRun, ...chosen } = flags;
  const options = { map: [], set: [], skipBadRows: false, force: false, ...chosen };
  if (!(await stat(path).catch(() => null))?.isFile()) throw new Error(`${path} is not a file.`);

  if (dryRun) {
    const report = await printRecords({ kind, path, options });
    console.error([...describeReport(report), 'This was a dry run: nothing was sent.'].join('\n'));
    return;
  }
  const key = process.env.BACK_OFFICE_KEY?.trim();
  if (!key) throw new Error("Set BACK_OFFICE_KEY to the server's key, or add --dry-run.");
  const report = await sendFile({ address, key }, { kind, path, options }, showProgress);
  console.log(describeReport(report).join('\n'));
}

export const importCommand = new Command('import')
  .description("replace one of the council's lists, or its settings, from a CSV or xlsx file")
  .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
  .argument('<file>', 'the whole list: rows that it lacks are retired')
  .option('--map <field=Header>', 'the column that holds a field; join columns with +', addPair)
  .option('--set <field=value>', 'one value for every row', addPair)
  .option('--sheet <name>', "the workbook's sheet to read")
  .option('--separator <character>', "the text file's separator, if it is guessed wrongly")
  .option('--skip-bad-rows', 'load the rows that can be read')
  .option('--force', 'allow over a fifth of the list to be retired')
  .option('--dry-run', 'print each record as a line of JSON, with no server')
  .addOption(
    new Option('--server <address>', 'the running server')
      .env('FIELD_NOTICES_SERVER')
      .default('http://127.0.0.1:8080'),
  )
  .addHelpText('after', "\nThe server's key is read from BACK_OFFICE_KEY.")
  .action(runImport);
