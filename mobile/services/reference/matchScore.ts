import { rotation } from './lookupFields';

export const NO_MATCH = 0;

/** Whether each search word begins a different one of the words. */
export function beginWords(search: string[], words: string[]): boolean {
  const unused = [...words];
  return [...search]
    .sort((a, b) => b.length - a.length)
    .every((typed) => {
      const position = unused.findIndex((word) => word.startsWith(typed));
      return position >= 0 && unused.splice(position, 1).length > 0;
    });
}

/** A search as typed, and with each run of its words joined: `van der hoek` may be one word. */
const spacings = (search: string[]): string[][] =>
  search.flatMap((_, from) =>
    search.slice(from).map((_, more) => {
      const to = from + more + 1;
      return [...search.slice(0, from), search.slice(from, to).join(''), ...search.slice(to)];
    }),
  );

/** How well a search fits a field: the whole of it, whole words of it, its beginning, or any part. */
export function matchScore(search: string[], words: string[]): number {
  const typed = search.join('');
  const rotations = words.map((_, start) => rotation(words, start));
  const wholeWords = search.every((word) => words.includes(word));
  if (rotations.includes(typed) || (wholeWords && search.length === words.length)) return 4;
  if (wholeWords) return 3;
  if (rotations.some((text) => text.startsWith(typed))) return 2;
  return spacings(search).some((spaced) => beginWords(spaced, words)) ? 1 : NO_MATCH;
}
