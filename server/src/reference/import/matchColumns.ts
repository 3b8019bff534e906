import { compactText } from '@field-notices/domain';
import { stripVTControlCharacters } from 'node:util';
import { optionOf, type Field } from './Field';
import type { Choices } from './parseChoices';

export interface Match {
  /** The places of the columns that make up each field that has any. */
  columns: Map<Field, number[]>;
  /** What the headings leave unsettled. */
  faults: Map<Field, string>;
}

/** Finds each field's columns: where `--map` says, or else under its usual headings. */
export function matchColumns(fields: Field[], choices: Choices, headings: string[]): Match {
  const keys = headings.map((heading) => compactText(stripVTControlCharacters(heading)));
  const match: Match = { columns: new Map(), faults: new Map() };
  const placesWhere = (test: (key: string, place: number) => boolean): number[] =>
    keys.flatMap((key, place) => (test(key, place) ? [place] : []));

  function settle(field: Field, parts: number[][]): void {
    match.columns.set(field, parts.flat());
    const rivals = parts.find((places) => places.length > 1)?.map((place) => headings[place]);
    if (!rivals) return;
    const remedy =
      new Set(rivals).size > 1
        ? `Choose with --map "${optionOf(field)}=${rivals[0]}".`
        : 'Rename all but one.';
    match.faults.set(field, `${quoteAll(rivals)} could each be ${optionOf(field)}. ${remedy}`);
  }

  function named(name: string): number[] {
    const exact = placesWhere((_, place) => headings[place] === name.trim());
    return exact.length > 0 ? exact : placesWhere((key) => key !== '' && key === compactText(name));
  }

  for (const [field, { option, text }] of choices) {
    if (option === 'set' || text === '') continue;
    const parts = named(text).length > 0 ? [named(text)] : text.split('+').map(named);
    if (parts.every((places) => places.length > 0)) settle(field, parts);
    else match.faults.set(field, `No column is headed "${text}".`);
  }

  for (const field of fields.filter((one) => !choices.has(one))) {
    const taken = new Set([...match.columns.values()].flat());
    for (const heading of field.headings) {
      const parts = heading.split(' ').map((part) => {
        const pattern = new RegExp(`^(?:${part.replace('~', '')})$`);
        const places = placesWhere(
          (key, place) => key !== '' && !taken.has(place) && pattern.test(key),
        );
        return { places, found: places.length > 0 || part.startsWith('~') };
      });
      if (!parts.every(({ found }) => found)) continue;
      settle(
        field,
        parts.map(({ places }) => places),
      );
      break;
    }
  }
  return match;
}

export const quoteAll = (texts: (string | undefined)[]): string =>
  texts.map((text) => JSON.stringify(text)).join(', ');
