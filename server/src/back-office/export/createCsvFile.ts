import { appendFile, writeFile } from 'node:fs/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Table } from './exportTables';

/** A spreadsheet runs nothing in such a file, whichever separator it expects. */
const SAFE: Options = {
  escape_formulas: true,
  quoted_string: true,
  quoted_empty: false,
  record_delimiter: 'windows',
  cast: { boolean: String },
};

/** Writes the header, and returns the function that adds rows. The mark tells Excel it is UTF-8. */
export async function createCsvFile<Row>(
  path: string,
  table: Table<Row>,
): Promise<(rows: Row[]) => Promise<void>> {
  await writeFile(
    path,
    stringify([Object.keys(table)], { ...SAFE, quoted_string: false, bom: true }),
  );
  const columns = Object.values(table);
  const cellsOf = (row: Row): unknown[] => columns.map((cellOf) => cellOf(row));
  return (rows) => appendFile(path, stringify(rows.map(cellsOf), SAFE));
}
