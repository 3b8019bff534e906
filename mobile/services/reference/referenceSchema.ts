import { REFERENCE_LISTS } from '@field-notices/domain';

// download tells the rows that a fresh download has sent again from those left over.
const listTable = (list: string): string => `
  CREATE TABLE reference_${list} (
    key INTEGER PRIMARY KEY,
    download INTEGER NOT NULL,
    record TEXT NOT NULL
  );`;

export const REFERENCE_SCHEMA = `
  ${REFERENCE_LISTS.map(listTable).join('')}
  CREATE INDEX reference_offence_codes ON reference_offences (record ->> 'code');

  CREATE TABLE lookup_index (entry TEXT PRIMARY KEY) WITHOUT ROWID;
  -- Each row is one page's entries, as a JSON array, waiting to be sorted into the index.
  CREATE TABLE lookup_backlog (entries TEXT NOT NULL);
`;
