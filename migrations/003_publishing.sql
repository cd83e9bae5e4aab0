-- Up Migration

-- One row for each transaction that changed the catalog; a counter row would deadlock two editors.
-- The time is in the key because transaction ids start again when a dump is restored elsewhere.
CREATE TABLE publications (
  published_at timestamptz NOT NULL DEFAULT now(),
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  PRIMARY KEY (published_at, transaction_id)
);

-- The count rises at every commit, whatever their order. The seconds make a rebuilt database
-- come out newer than what phones hold.
CREATE VIEW catalog_version AS
SELECT (
  count(*) + greatest(0, floor(extract(epoch FROM max(published_at) - '2026-01-01Z')))
)::integer AS version
FROM publications;

CREATE FUNCTION publish() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO publications DEFAULT VALUES ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

DO $$
DECLARE
  catalog_table text;
BEGIN
  FOREACH catalog_table IN ARRAY ARRAY['brands', 'molds', 'plastics'] LOOP
    EXECUTE format('
      CREATE TRIGGER publish_rows AFTER INSERT OR DELETE ON %1$I
        FOR EACH ROW EXECUTE FUNCTION publish();
      CREATE TRIGGER publish_changes AFTER UPDATE ON %1$I
        FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION publish();
      CREATE TRIGGER publish_truncate AFTER TRUNCATE ON %1$I EXECUTE FUNCTION publish();
    ', catalog_table);
  END LOOP;
END $$;

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := now();
  RETURN NEW;
END $$;

CREATE TRIGGER set_updated_at BEFORE UPDATE ON molds
  FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION set_updated_at();

-- Down Migration

DROP FUNCTION set_updated_at, publish CASCADE;
DROP VIEW catalog_version;
DROP TABLE publications;
