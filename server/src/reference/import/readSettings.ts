import { organisationSettingsSchema, type OrganisationSettings } from '@field-notices/domain';
import { ApiError } from '../../api/ApiError';
import { createRowReader, strayCell } from './createRowReader';
import { describeColumns, findLayout, openingOf } from './findLayout';
import type { ImportOptions } from './importOptions';
import { noteBadRow, refusalFor, type ImportReport } from './importReport';
import { openTables } from './openTables';
import { ORGANISATION_FIELDS as fields } from './organisationFields';
import { parseChoices } from './parseChoices';
import { isBlank, textOf, type Row, type Table } from './Table';

/** A table with a setting on each row, turned so that the settings' names are its header. */
interface Turned extends Table {
  settings: Row[];
  width: number;
}

const placeOf = (pattern: RegExp, row?: Row): number =>
  row?.cells.findIndex((cell) => pattern.test(textOf(cell).trim())) ?? -1;

async function turn(table: Table): Promise<Turned> {
  const rows = await openingOf(table);
  const header = rows.find((row) => placeOf(/^value$/i, row) >= 0);
  const settings = rows.filter(({ number }) => number > (header?.number ?? 0));
  const left = Math.min(...settings.map(({ cells }) => cells.findIndex((cell) => !isBlank(cell))));
  const names = Math.max(left, placeOf(/^(setting|field|key|name)$/i, header));
  const values = header ? placeOf(/^value$/i, header) : left + 1;
  const lines = [names, values].map((place, line) => ({
    number: line + 1,
    cells: settings.map(({ cells }) => cells[place] ?? ''),
  }));
  return { ...table, batches: () => [lines], settings, width: header?.cells.length ?? values + 1 };
}

/** Reads the organisation from a header and one row, or from a column of names and one of values. */
export async function readSettings(
  path: string,
  options: ImportOptions,
  report: ImportReport,
): Promise<OrganisationSettings> {
  const wanted = { fields, choices: parseChoices(fields, options) };
  const upright = await openTables(path, options);
  const sideways = await Promise.all(upright.map(turn));
  const layout = await findLayout([...upright, ...sideways], wanted);
  Object.assign(report, describeColumns(layout));
  const [row, ...others] = layout.sample;
  if (!row || others.length > 0) {
    throw new ApiError(
      'invalid',
      'The file must describe one organisation: a header and one row, or Setting and Value columns.',
    );
  }

  const turned = sideways.find((table) => table === layout.table);
  const { record, problems } = createRowReader(layout, wanted, organisationSettingsSchema)(row);
  for (const problem of problems) {
    const own = turned?.settings[layout.headings.indexOf(problem.column)];
    noteBadRow(report, [{ ...problem, row: own?.number ?? problem.row }]);
  }
  // Wording with an unquoted comma would otherwise be printed on notices up to that comma.
  for (const place of [...layout.columns.values()].flat()) {
    const setting = turned?.settings[place];
    const stray = setting && strayCell(setting, turned.width);
    if (stray) noteBadRow(report, [stray]);
  }
  if (report.badRows > 0) throw refusalFor(report, 'Correct the file and import it again.');
  report.rows = 1;
  return organisationSettingsSchema.parse(record);
}
