export const CAPTURE_SCHEMA = `
  -- Shots that are on disk and not yet saved as evidence. Issue waits until a draft has none.
  CREATE TABLE staged_captures (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    notice_id TEXT NOT NULL,
    body TEXT NOT NULL
  );
`;
