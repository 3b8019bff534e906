import type { z } from 'zod';
import { ApiError } from '../../api/ApiError';
import { optionOf, type Field, type Value } from './Field';
import type { Layout, Wanted } from './findLayout';
import type { RowProblem } from './importReport';
import { isBlank, textOf, type Cell, type Row } from './Table';
import { tidyCell } from './values/tidyCell';
import { Unreadable } from './values/Unreadable';

export interface RowReading {
  /** Whole and valid if there are no problems. */
  record: Record<string, Value>;
  problems: RowProblem[];
}

type Reading = Value | undefined | Unreadable;

/** How exports spell "nothing". `Null` is a surname, and `NA` a plate. */
const PLACEHOLDER = /^(NULL|null|\\N|[Nn]\/[Aa]|NA|NaN|-+|[–—])$/;
const EMPTY = new Unreadable('is empty');
const MADE_A_DATE = new Unreadable(
  'was turned into a date by a spreadsheet. Format the column as text and enter it again',
);

function readCells(field: Field, cells: Cell[], heading: string): Reading {
  const parts: string[] = [];
  for (const cell of cells) {
    if (typeof cell !== 'string' && !field.dated) return MADE_A_DATE;
    const text = tidyCell(textOf(cell));
    if (text instanceof Unreadable) return text;
    const isValue = field.required && cells.length === 1 && /^[A-Z]+$/.test(text);
    if (text !== '' && (isValue || !PLACEHOLDER.test(text))) parts.push(text);
  }
  if (parts.length === 0) return field.required || field.neverEmpty ? EMPTY : field.blank;
  const text = field.join ? field.join(parts) : parts.join(' ');
  return field.read ? field.read(text, heading) : text;
}

function causeOf(issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_big') {
    return issue.origin === 'string' ? `is over ${issue.maximum} characters long` : 'is too large';
  }
  return issue.code === 'too_small'
    ? `is below ${issue.minimum}`
    : `is not valid. ${issue.message}`;
}

/** The value that `--set` gives a field with no column, or else its blank. */
function fixedValue(field: Field, { choices }: Wanted): Value | undefined {
  const text = choices.get(field)?.text;
  const value = text ? readCells(field, [text], '') : field.blank;
  if (!(value instanceof Unreadable)) return value;
  throw new ApiError('invalid', `--set ${optionOf(field)}: "${text}" ${value.cause}.`);
}

function problemAt(
  { number, cells }: Row,
  { column, places = [] }: { column: string; places?: number[] },
  cause: string,
): RowProblem {
  const value = places.map((place) => textOf(cells[place]).trim()).join(' ');
  return { row: number, column, value: value.slice(0, 80), cause };
}

/** A value past the last heading, which means that the row's cells have shifted. */
export function strayCell(row: Row, width: number): RowProblem | undefined {
  const place = row.cells.findIndex((cell, at) => at >= width && !isBlank(cell));
  if (place < 0) return undefined;
  const cause = 'is beyond the last heading. A value with a separator in it needs quotation marks';
  return problemAt(row, { column: String(place + 1), places: [place] }, cause);
}

/** Turns rows into records that pass the domain's schema, or says why not. */
export function createRowReader(
  layout: Layout,
  wanted: Wanted,
  schema: z.ZodType,
): (row: Row) => RowReading {
  const sources = wanted.fields.map((field) => {
    const places = layout.columns.get(field);
    const column = places?.map((place) => layout.headings[place]).join(' + ') ?? optionOf(field);
    return { field, places, column, fixed: places ? undefined : fixedValue(field, wanted) };
  });
  const identifying = sources.filter(({ field }) => wanted.anyOf?.includes(field.name));
  const width = layout.headings.length;

  return (row) => {
    const { cells } = row;
    const record: Record<string, Value> = {};
    const problems: RowProblem[] = [];

    for (const source of sources) {
      const { field, places, column, fixed } = source;
      const value = places
        ? readCells(
            field,
            places.map((place) => cells[place] ?? ''),
            column,
          )
        : fixed;
      if (value instanceof Unreadable) problems.push(problemAt(row, source, value.cause));
      else if (value !== undefined) record[field.name] = value;
    }

    const stray = strayCell(row, width);
    if (stray) problems.push(stray);
    if (layout.table.isText && cells.length === 1 && width > 2) {
      const first = { column: layout.headings[0] ?? '', places: [0] };
      problems.push(problemAt(row, first, 'is alone on its line, with no separators'));
    }
    if (problems.length > 0) return { record, problems };

    if (identifying.length > 0 && identifying.every(({ field }) => !record[field.name])) {
      const column = identifying.flatMap((one) => (one.places ? [one.column] : [])).join(' or ');
      problems.push(
        problemAt(row, { column }, `is empty, and a row needs a ${wanted.anyOf?.join(' or ')}`),
      );
    }
    for (const issue of schema.safeParse(record).error?.issues ?? []) {
      const source = sources.find(({ field }) => field.name === issue.path[0]);
      problems.push(problemAt(row, source ?? { column: '' }, causeOf(issue)));
    }
    return { record, problems };
  };
}
