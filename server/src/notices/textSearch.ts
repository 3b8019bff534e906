import { noticeSearchTerms, noticeSearchTokens, type Notice } from '@field-notices/domain';

// Words hold only letters and digits, so quoting is enough. PostgreSQL limits their length.
const lexeme = (word: string): string => `'${[...word].slice(0, 100).join('')}'`;

/** The domain's search tokens as a `tsvector`, so that server and phone find the same notices. */
export const searchVectorOf = (notice: Notice): string =>
  noticeSearchTokens(notice).map(lexeme).join(' ');

/** A `tsquery`, or an empty text if the search has no words. */
export const searchQueryOf = (search: string): string =>
  noticeSearchTerms(search)
    .map((words) => words.map((word) => `${lexeme(word)}:*`).join(' & '))
    .join(' | ');
