import { ApiError } from '../../api/ApiError';
import { optionOf, type Field } from './Field';
import type { ImportReport } from './importReport';
import { matchColumns, quoteAll, type Match } from './matchColumns';
import type { Choices } from './parseChoices';
import { isBlank, textOf, type Row, type Table } from './Table';
import { readDollars } from './values/readMoney';

/** Where a file keeps each field. */
export interface Layout extends Match {
  table: Table;
  headerRow: number;
  headings: string[];
  /** The first rows below the header. */
  sample: Row[];
}

export interface Wanted {
  fields: Field[];
  anyOf?: string[];
  choices: Choices;
}

const OPENING_ROWS = 50;
const MAX_COLUMNS = 1000;

/** A table's first rows that are not empty. */
export async function openingOf(table: Table): Promise<Row[]> {
  let rows: Row[] = [];
  for await (const batch of table.batches()) {
    rows = rows.concat(batch.filter(({ cells }) => !cells.every(isBlank)));
    if (rows.length >= OPENING_ROWS) break;
  }
  if (rows.some(({ cells }) => cells.findLastIndex((cell) => cell !== '') >= MAX_COLUMNS)) {
    throw new ApiError('tooLarge', `A file may have at most ${MAX_COLUMNS} columns.`);
  }
  return rows.slice(0, OPENING_ROWS);
}

/** The header is the row that names the most fields, which passes over any title above it. */
async function layoutOf(table: Table, { fields, choices }: Wanted): Promise<Layout[]> {
  const rows = await openingOf(table);
  const layouts = rows.map(({ number, cells }, place): Layout => {
    const headings = cells.slice(0, MAX_COLUMNS).map((cell) => textOf(cell).trim());
    const match = matchColumns(fields, choices, headings);
    return { ...match, table, headerRow: number, headings, sample: rows.slice(place + 1) };
  });
  return layouts.sort(byFit).slice(0, 1);
}

const byFit = (one: Layout, other: Layout): number => other.columns.size - one.columns.size;

/** Finds the header and the columns, or refuses with all that the options would have to settle. */
export async function findLayout(tables: Table[], wanted: Wanted): Promise<Layout> {
  const layouts = (await Promise.all(tables.map((table) => layoutOf(table, wanted)))).flat();
  const [best] = layouts.sort(byFit);
  if (!best) throw new ApiError('invalid', 'The file is empty.');

  const [usable, ...rivals] = layouts.filter((layout) => faultsOf(layout, wanted).length === 0);
  const names = [...new Set([usable, ...rivals].map((layout) => layout?.table.name))];
  if (names.length > 1) {
    throw new ApiError('invalid', `Sheets ${quoteAll(names)} all fit. Choose one with --sheet.`);
  }
  if (usable) return usable;

  const headings = best.headings.filter(Boolean).map((heading) => heading.slice(0, 200));
  const seen = `The headings in row ${best.headerRow} are ${quoteAll(headings)}.`;
  const unsplit = headings.length === 1 && best.table.isText;
  const hint = unsplit ? ['If that is several headings, give the --separator.'] : [];
  throw new ApiError('invalid', [...faultsOf(best, wanted), seen, ...hint].join('\n'));
}

function faultsOf(layout: Layout, { fields, anyOf = [], choices }: Wanted): string[] {
  const missing = fields.filter((field) => !layout.columns.has(field) && !layout.faults.has(field));
  const unset = missing.filter((field) => !choices.get(field)?.text);
  const faults = [
    ...layout.faults.values(),
    ...unset.filter((field) => field.required).map((field) => noColumn(field, layout)),
  ];
  if (anyOf.length > 0 && anyOf.every((name) => unset.some((field) => field.name === name))) {
    faults.push(
      `There is no ${anyOf.join(' or ')} column. Name one with --map ${anyOf[0]}=HEADER.`,
    );
  }
  return faults;
}

function noColumn(field: Field, layout: Layout): string {
  const name = optionOf(field);
  const amounts = name === 'penalty' ? unusedHeadings(layout, holdsAmounts(layout.sample)) : [];
  if (amounts.length > 0) {
    const options = amounts.map((heading) => `--map "penalty=${heading}"`).join(' or ');
    return `No column is headed as the penalty, but there are amounts under ${quoteAll(amounts)}. Choose with ${options}.`;
  }
  const set =
    name === 'category'
      ? ', or give all rows one: --set category=vehicle (or person, or animal)'
      : '';
  return `There is no ${name} column. Name it with --map ${name}=HEADER${set}.`;
}

const holdsAmounts = (sample: Row[]) => (place: number) =>
  sample.filter(({ cells }) => typeof readDollars(textOf(cells[place]).trim()) === 'number')
    .length >
  sample.length / 2;

function unusedHeadings(
  { headings, columns }: Layout,
  test: (place: number) => boolean = () => true,
): string[] {
  const used = new Set([...columns.values()].flat());
  return headings.filter((heading, place) => heading !== '' && !used.has(place) && test(place));
}

export function describeColumns(layout: Layout): Pick<ImportReport, 'columns' | 'unusedColumns'> {
  const columns = [...layout.columns].map(([field, places]) => [
    optionOf(field),
    places.map((place) => layout.headings[place]),
  ]);
  return { columns: Object.fromEntries(columns), unusedColumns: unusedHeadings(layout) };
}
