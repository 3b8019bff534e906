import {
  compactText,
  plateLookAlikeKey,
  searchWords,
  type ReferenceRecord,
} from '@field-notices/domain';

export type IndexedList = 'vehicles' | 'persons' | 'animals';

/**
 * One way to find a record. Its index entries are the field's words run together, beginning at
 * each word that a search may begin with and wrapping round: John Smith is `johnsmith` and
 * `smithjohn`. One prefix scan then ignores spacing and word order, and since an entry holds the
 * whole field, a search's other words are checked without reading the record.
 */
export interface LookupField<List extends IndexedList> {
  /** The letter that starts this field's entries. */
  mark: string;
  text(record: ReferenceRecord<List>): string;
  /** Applied to the field and to the search alike. */
  words(text: string): string[];
  /** The positions of the words that an entry begins at. */
  starts(words: string[]): number[];
  /** A shorter search would match by chance. */
  shortestSearch: number;
  isName?: boolean;
}

const identifier = (normalise: (text: string) => string, shortestSearch = 1) => ({
  words: (text: string): string[] => [normalise(text)].filter(Boolean),
  starts: (): number[] => [0],
  shortestSearch,
});

const name = {
  words: searchWords,
  starts: (words: string[]): number[] => words.map((_, position) => position),
  shortestSearch: 1,
  isName: true,
};

const BEFORE_THE_STREET = /\d|^(unit|flat|lot|shop|level|suite|apt|apartment|villa|the|[a-z])$/;

/** Found from its beginning, or from the street's name. */
const address = {
  words: searchWords,
  starts: (words: string[]): number[] => {
    const street = words.findIndex((word) => !BEFORE_THE_STREET.test(word));
    return street > 0 ? [0, street] : [0];
  },
  shortestSearch: 2,
};

const afterLetters = (tag: string): string => /^[a-z]+\W*(\d.*)/i.exec(tag)?.[1] ?? '';
const backwards = (text: string): string => [...compactText(text)].reverse().join('');

/** Each list's fields, the most telling first. */
export const LOOKUP_FIELDS: { [List in IndexedList]: LookupField<List>[] } = {
  vehicles: [{ mark: 'V', text: ({ rego }) => rego, ...identifier(plateLookAlikeKey) }],
  persons: [{ mark: 'P', text: ({ fullName }) => fullName, ...name }],
  animals: [
    { mark: 'T', text: ({ tag }) => tag, ...identifier(compactText) },
    { mark: 'N', text: ({ tag }) => afterLetters(tag), ...identifier(compactText, 3) },
    { mark: 'C', text: ({ microchip }) => microchip, ...identifier(compactText, 4) },
    { mark: 'L', text: ({ microchip }) => microchip, ...identifier(backwards, 4) },
    { mark: 'O', text: ({ ownerName }) => ownerName, ...name },
    { mark: 'A', text: ({ ownerAddress }) => ownerAddress, ...address },
  ],
};

export const rotation = (words: string[], start: number): string =>
  words.slice(start).join('') + words.slice(0, start).join('');

/**
 * Each is `<mark><rotation> <key>`, and a field of several words adds the first word's length and
 * the other words: `Psmithjohn 12#5/john`. The space sorts a whole match before any longer one.
 */
export function indexEntries<List extends IndexedList>(
  list: List,
  records: (ReferenceRecord<List> & { key: number })[],
): string[] {
  const entries: string[] = [];
  for (const field of LOOKUP_FIELDS[list]) {
    for (const record of records) {
      const words = field.words(field.text(record));
      if (words.length === 0) continue;
      for (const start of field.starts(words)) {
        const others = words.filter((_, position) => position !== start);
        const shape = others.length > 0 ? `#${words[start]?.length}/${others.join('/')}` : '';
        entries.push(`${field.mark}${rotation(words, start)} ${record.key}${shape}`);
      }
    }
  }
  return entries;
}
