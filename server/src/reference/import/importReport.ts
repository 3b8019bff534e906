import { z } from 'zod';
import { ApiError } from '../../api/ApiError';

const problemSchema = z.object({
  row: z.int(),
  column: z.string(),
  value: z.string(),
  cause: z.string(),
});
export type RowProblem = z.infer<typeof problemSchema>;

export const importReportSchema = z.object({
  /** For each field, the headings that it was read from. */
  columns: z.record(z.string(), z.array(z.string())),
  unusedColumns: z.array(z.string()),
  /** The rows that were read into records. */
  rows: z.int(),
  badRows: z.int(),
  /** The first of the bad rows' faults. */
  problems: z.array(problemSchema),
  /** Repeated headers, totals and page footers, which hold no record. */
  ignoredRows: z.int(),
  changes: z
    .object({ added: z.int(), changed: z.int(), retired: z.int(), unchanged: z.int() })
    .optional(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** A caller that accepts this gets a line of `{ rowsRead }` each second, and then the outcome. */
export const PROGRESS_TYPE = 'application/x-ndjson';

const LISTED_PROBLEMS = 100;

export const emptyReport = (): ImportReport => ({
  columns: {},
  unusedColumns: [],
  rows: 0,
  badRows: 0,
  problems: [],
  ignoredRows: 0,
});

export function noteBadRow(report: ImportReport, problems: RowProblem[]): void {
  report.badRows += 1;
  if (report.problems.length < LISTED_PROBLEMS) report.problems.push(...problems);
}

export const countOf = (count: number, noun: string): string =>
  `${count.toLocaleString('en-AU')} ${noun}${count === 1 ? '' : 's'}`;

export function describeProblems({ problems, badRows }: ImportReport): string[] {
  const lines = problems.map(({ row, column, value, cause }) => {
    const subject = value ? JSON.stringify(value) : 'it';
    return `Row ${row}, column ${JSON.stringify(column)}: ${subject} ${cause}.`;
  });
  const unlisted = badRows - new Set(problems.map(({ row }) => row)).size;
  return unlisted > 0 ? [...lines, `And ${countOf(unlisted, 'more row')}.`] : lines;
}

/** Refuses a file for its bad rows. The message stands alone, for a job that only logs it. */
export function refusalFor(report: ImportReport, advice: string): ApiError {
  const { problems, badRows } = report;
  const outcome = `Nothing was imported: ${countOf(badRows, 'row')} could not be read. ${advice}`;
  return new ApiError('invalid', [...describeProblems(report), outcome].join('\n'), {
    problems,
    badRows,
  });
}
