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

/** The words as they are, and with each run of them joined: `van der hoek` may be one word. */
const spacings = (words: string[]): string[][] =>
  words.flatMap((_, from) =>
    words.slice(from).map((_, more) => {
      const to = from + more + 1;
      return [...words.slice(0, from), words.slice(from, to).join(''), ...words.slice(to)];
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
  const fits =
    spacings(search).some((spaced) => beginWords(spaced, words)) ||
    spacings(words).some((spaced) => beginWords(search, spaced));
  return fits ? 1 : NO_MATCH;
}
