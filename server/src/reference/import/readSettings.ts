import { organisationSettingsSchema, type OrganisationSettings } from '@field-notices/domain';
import { ApiError } from '../../api/ApiError';
import { createRowReader } from './createRowReader';
import { describeColumns, findLayout, openingOf } from './findLayout';
import type { ImportOptions } from './importOptions';
import { noteBadRow, refusalFor, type ImportReport } from './importReport';
import { openTables } from './openTables';
import { ORGANISATION_FIELDS as fields } from './organisationFields';
import { parseChoices } from './parseChoices';
import { isBlank, textOf, type Row, type Table } from './Table';

/** A table with a setting on each row, turned so that the settings' names are its header. */
function turned(name: string, rows: Row[]): Table & { rows: Row[] } {
  const left = Math.min(...rows.map(({ cells }) => cells.findIndex((cell) => !isBlank(cell))));
  const lines = [left, left + 1].map((place) => ({
    number: place + 1,
    cells: rows.map(({ cells }) => cells[place] ?? ''),
  }));
  return { name, rows, batches: () => [lines] };
}

/** Reads the organisation from a header and one row, or from a column of names and one of values. */
export async function readSettings(
  path: string,
  options: ImportOptions,
  report: ImportReport,
): Promise<OrganisationSettings> {
  const wanted = { fields, choices: parseChoices(fields, options) };
  const upright = await openTables(path, options);
  const sideways = await Promise.all(
    upright.map(async (table) => turned(table.name, await openingOf(table))),
  );
  const layout = await findLayout([...upright, ...sideways], wanted);
  Object.assign(report, describeColumns(layout));
  const [row, ...others] = layout.sample;
  if (!row || others.length > 0) {
    throw new ApiError('invalid', 'The file must describe exactly one organisation.');
  }

  const { record, problems } = createRowReader(layout, wanted, organisationSettingsSchema)(row);
  const settingRows = sideways.find((table) => table === layout.table)?.rows;
  for (const problem of problems) {
    const own = settingRows?.[layout.headings.indexOf(problem.column)];
    noteBadRow(report, [{ ...problem, row: own?.number ?? problem.row }]);
  }
  if (settingRows) checkNothingCutOff(settingRows, row.number, report);
  if (report.badRows > 0) throw refusalFor(report, 'Correct the file and import it again.');
  report.rows = 1;
  return organisationSettingsSchema.parse(record);
}

/** Wording with an unquoted comma would otherwise be printed on notices up to that comma. */
function checkNothingCutOff(rows: Row[], width: number, report: ImportReport): void {
  const settings = new Set(Object.values(report.columns).flat());
  for (const { number, cells } of rows) {
    const column = textOf(cells[width - 2]).trim();
    const stray = cells.slice(width).find((cell) => !isBlank(cell));
    if (!stray || !settings.has(column)) continue;
    const cause = 'follows the value. A value with a separator in it needs quotation marks';
    noteBadRow(report, [{ row: number, column, value: textOf(stray).trim().slice(0, 80), cause }]);
  }
}
