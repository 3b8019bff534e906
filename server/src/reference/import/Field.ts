import type { Unreadable } from './values/Unreadable';

export type Value = string | number | boolean | null;

export interface Field {
  /** Its name in a record, and in `--map` and `--set` unless it has an `option`. */
  name: string;
  option?: string;
  /**
   * Its usual headings, best first, as patterns for a heading in lower case with no spaces or
   * punctuation. A space parts columns that are joined, and `~` marks one that may be missing.
   */
  headings: string[];
  /** Every row needs a value. */
  required?: boolean;
  /** The value with no column, or in an empty cell. Without one, the record leaves the field out. */
  blank?: Value;
  /** An empty cell says nothing, so it is a fault, though the column may be missing. */
  neverEmpty?: boolean;
  /** It takes a spreadsheet's dates. In any other field, a date is a value that was mangled. */
  dated?: boolean;
  join?: (parts: string[]) => string;
  read?: (text: string, heading: string) => Value | Unreadable;
}

export const optionOf = (field: Field): string => field.option ?? field.name;
