import { countOf, describeProblems, type ImportReport } from './importReport';
import { quoteAll } from './matchColumns';

/** What an import did, in lines for the person who ran it. */
export function describeReport(report: ImportReport): string[] {
  const { columns, unusedColumns, rows, badRows, ignoredRows, changes } = report;
  const sources = Object.entries(columns).map(([field, from]) => `${field} from ${quoteAll(from)}`);
  const counts = Object.entries(changes ?? {}).map(
    ([change, count]) => `${count.toLocaleString('en-AU')} ${change}`,
  );
  return [
    `Columns: ${sources.join('; ')}.`,
    unusedColumns.length > 0 ? `Not used: ${quoteAll(unusedColumns)}.` : '',
    ...describeProblems(report),
    badRows > 0 ? `Skipped ${countOf(badRows, 'bad row')}.` : '',
    ignoredRows > 0
      ? `Passed over ${countOf(ignoredRows, 'row')} of headings, totals or footers.`
      : '',
    `Read ${countOf(rows, 'row')}${changes ? `: ${counts.join(', ')}` : ''}.`,
  ].filter(Boolean);
}
