const noteLooseFiles = (table: string): string => `
  CREATE TRIGGER ${table}_dropped AFTER DELETE ON ${table} BEGIN
    INSERT INTO loose_files (id, notice_id, media_type)
    VALUES (OLD.id, OLD.notice_id, OLD.body ->> 'mediaType');
  END;`;

export const CAPTURE_SCHEMA = `
  -- Shots and clips that are not yet saved as evidence. Issue waits until a draft has none.
  CREATE TABLE staged_captures (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    notice_id TEXT NOT NULL,
    body TEXT NOT NULL,
    restarts INTEGER NOT NULL DEFAULT 0
  );

  -- Files to remove. Only deleting a row adds one, and issued evidence cannot be deleted.
  CREATE TABLE loose_files (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    notice_id TEXT NOT NULL,
    media_type TEXT NOT NULL
  );
  ${noteLooseFiles('staged_captures')}
  ${noteLooseFiles('evidence')}
`;
