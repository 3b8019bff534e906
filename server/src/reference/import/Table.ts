/** A cell that a spreadsheet holds as a date, whatever it was before someone typed it in. */
export interface DateCell {
  date: string;
}
export type Cell = string | DateCell;

export interface Row {
  /** As a spreadsheet would number it. */
  number: number;
  cells: Cell[];
}

/** A text file, or one sheet of a workbook. Each call of `batches` reads it from the top. */
export interface Table {
  name: string;
  /** Its rows are lines with separators, so an empty cell still shows. */
  isText: boolean;
  batches(): AsyncIterable<Row[]> | Iterable<Row[]>;
}

export const textOf = (cell: Cell = ''): string => (typeof cell === 'string' ? cell : cell.date);

/** True too of the dashes with which a report underlines its headings. */
export const isBlank = (cell: Cell): boolean => !/[^\s\p{Cc}\p{Cf}=_+`-]/u.test(textOf(cell));
