import { referenceSchemas, type ReferenceList, type ReferenceRecord } from '@field-notices/domain';
import { ApiError } from '../../api/ApiError';
import { identityOf } from '../identityOf';
import type { ListBatch } from '../replaceList';
import { createRowReader, type RowReading } from './createRowReader';
import { describeColumns, findLayout, type Layout } from './findLayout';
import type { ImportOptions } from './importOptions';
import { countOf, noteBadRow, refusalFor, type ImportReport } from './importReport';
import { MAX_OFFENCES, MAX_ROWS } from './limits';
import { listFields } from './listFields';
import { openTables } from './openTables';
import { parseChoices } from './parseChoices';
import { isBlank, textOf, type Row } from './Table';
import { MONTH_FIRST } from './values/birthDates';

const FOOTER =
  /^[\s*(#-]*((grand )?totals?\b|end of |page \d|[\d,]+ (rows?|records?)\b|(generated|printed|exported)\b|(count|source|notes?):)/i;

/** A header repeated on a new page, or a total or footer with no other words beside it. */
function isFurniture({ cells }: Row, { headings }: Layout): boolean {
  const first = cells.findIndex((cell) => !isBlank(cell));
  const text = textOf(cells[first]).trim();
  if (text === headings[first]) {
    return headings.every((heading, place) => heading === textOf(cells[place]).trim());
  }
  return (
    headings.length > 1 &&
    FOOTER.test(text) &&
    cells.every((cell, place) => place === first || !/\p{L}/u.test(textOf(cell)))
  );
}

async function* dataRows(
  list: ReferenceList,
  layout: Layout,
  report: ImportReport,
): AsyncGenerator<Row[]> {
  const limit = list === 'offences' ? MAX_OFFENCES : MAX_ROWS;
  let count = 0;
  for await (const batch of layout.table.batches()) {
    const filled = batch.filter(
      (row) => row.number > layout.headerRow && !row.cells.every(isBlank),
    );
    const rows = filled.filter((row) => !isFurniture(row, layout));
    report.ignoredRows += filled.length - rows.length;
    count += rows.length;
    if (count > limit) {
      throw new ApiError(
        'tooLarge',
        `A list of ${list} may have at most ${countOf(limit, 'row')}.`,
      );
    }
    yield rows;
  }
}

/** Offences come as one batch, in which no row is believed whose code another row contradicts. */
async function* readOffences(
  batches: AsyncIterable<Row[]>,
  readRow: (row: Row) => RowReading,
  column: string,
): AsyncGenerator<RowReading[]> {
  const readings: (RowReading & { row: number })[] = [];
  const versions = new Map<unknown, Map<string, number>>();
  for await (const rows of batches) {
    for (const row of rows) {
      const { record, problems } = readRow(row);
      readings.push({ record, problems, row: row.number });
      const known = versions.get(record.code) ?? new Map<string, number>();
      if (record.code) versions.set(record.code, known.set(JSON.stringify(record), row.number));
    }
  }
  for (const { record, problems, row } of readings.filter((one) => one.problems.length === 0)) {
    const own = JSON.stringify(record);
    for (const [version, other] of versions.get(record.code) ?? []) {
      if (version === own) continue;
      const cause = `is also the code in row ${other}, which differs`;
      problems.push({ row, column, value: String(record.code), cause });
      break;
    }
  }
  yield readings;
}

async function* readEach(
  batches: AsyncIterable<Row[]>,
  readRow: (row: Row) => RowReading,
): AsyncGenerator<RowReading[]> {
  for await (const rows of batches) yield rows.map(readRow);
}

/**
 * Streams a file's records, and fills in `report` on the way. It throws at the end if the file must
 * be refused, so nothing that it yields is good until it has finished.
 */
export async function* readList<List extends ReferenceList>(
  list: List,
  path: string,
  options: ImportOptions,
  report: ImportReport,
): AsyncGenerator<ListBatch<List>> {
  const fields = listFields[list].fields();
  const wanted = { fields, anyOf: listFields[list].anyOf, choices: parseChoices(fields, options) };
  const layout = await findLayout(await openTables(path, options), wanted);
  Object.assign(report, describeColumns(layout));
  const readRow = createRowReader(layout, wanted, referenceSchemas[list]);
  const rows = dataRows(list, layout, report);
  const batches =
    list === 'offences'
      ? readOffences(rows, readRow, report.columns.code?.[0] ?? 'code')
      : readEach(rows, readRow);

  let monthFirstLead = 0;
  for await (const readings of batches) {
    const batch: Required<ListBatch<List>> = { records: [], spared: [] };
    for (const { record, problems } of readings) {
      if (problems.some(({ cause }) => cause === MONTH_FIRST.cause)) monthFirstLead += 1;
      else if (typeof record.dob === 'string' && record.dob.slice(8) > '12') monthFirstLead -= 1;

      if (problems.length === 0) {
        batch.records.push(record as ReferenceRecord<List>);
      } else {
        noteBadRow(report, problems);
        batch.spared.push(identityOf(list, record as Partial<ReferenceRecord<List>>));
      }
    }
    report.rows += batch.records.length;
    if (options.skipBadRows || report.badRows === 0) yield batch;
  }

  // Skipping the dates that cannot be day first would load the others with day and month swapped.
  if (monthFirstLead > 0) throw refusalFor(report, 'Export the dates day first, or as 1980-01-31.');
  if (report.badRows > 0 && report.rows === 0) throw refusalFor(report, 'No row could be read.');
  if (report.badRows > 0 && !options.skipBadRows) {
    throw refusalFor(report, 'Correct the file, or add --skip-bad-rows to load the rest.');
  }
  if (report.rows === 0 && !options.force) {
    throw new ApiError('invalid', 'The file has no rows. To empty the list, add --force.');
  }
}
