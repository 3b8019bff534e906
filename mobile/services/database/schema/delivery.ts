export const DELIVERY_SCHEMA = `
  -- What is left to send, in order. A row is deleted when its receipt arrives.
  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    item_id TEXT NOT NULL UNIQUE,
    notice_id TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'waiting',
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT
  );
  CREATE INDEX outbox_by_notice ON outbox (notice_id);

  -- The server's id for a notice or a piece of evidence.
  CREATE TABLE receipts (item_id TEXT PRIMARY KEY, remote_id TEXT NOT NULL) WITHOUT ROWID;
`;
