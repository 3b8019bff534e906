-- What Drizzle's schema cannot say. Blank lines separate the statements.
INSERT INTO server_state DEFAULT VALUES;

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is refused: its rows are a permanent record', TG_OP, TG_TABLE_NAME;
END $$;

-- ENABLE ALWAYS keeps the triggers firing under session_replication_role = replica.
DO $$
DECLARE
  guarded record;
BEGIN
  FOR guarded IN
    SELECT unnest(ARRAY['notices', 'events', 'evidence', 'conflicts', 'number_blocks', 'installations']) AS name,
      'UPDATE OR DELETE OR TRUNCATE' AS refused
    UNION ALL
    SELECT unnest(ARRAY['users', 'sessions', 'number_counters', 'notice_changes', 'server_state']),
      'DELETE OR TRUNCATE'
  LOOP
    EXECUTE format(
      'CREATE TRIGGER permanent BEFORE %s ON %I FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()',
      guarded.refused, guarded.name);
    EXECUTE format('ALTER TABLE %I ENABLE ALWAYS TRIGGER permanent', guarded.name);
  END LOOP;
END $$;
