-- Up Migration

-- Bags on phones point at these ids, so the same files must give the same ids in any database.
-- The trigger's argument is the id's length.
CREATE FUNCTION assign_id() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  hash bytea := convert_to(
    concat_ws('/', TG_TABLE_NAME, to_jsonb(NEW) ->> 'brand_id', name_key(NEW.name)), 'UTF8'
  );
  taken boolean := true;
BEGIN
  -- A renamed row still holds the id of its first name.
  WHILE taken LOOP
    hash := sha256(hash);
    NEW.id := left(translate(encode(hash, 'base64'), '+/', ''), TG_ARGV[0]::integer);
    EXECUTE format('SELECT EXISTS (SELECT FROM %s WHERE id = $1)', TG_RELID::regclass)
      INTO taken USING NEW.id;
  END LOOP;
  RETURN NEW;
END $$;

CREATE TRIGGER assign_id BEFORE INSERT ON brands
  FOR EACH ROW WHEN (NEW.id IS NULL) EXECUTE FUNCTION assign_id(6);
CREATE TRIGGER assign_id BEFORE INSERT ON molds
  FOR EACH ROW WHEN (NEW.id IS NULL) EXECUTE FUNCTION assign_id(8);
CREATE TRIGGER assign_id BEFORE INSERT ON plastics
  FOR EACH ROW WHEN (NEW.id IS NULL) EXECUTE FUNCTION assign_id(8);

-- Lets the import tell an outdated name from a new disc.
CREATE TABLE former_names (
  table_name text NOT NULL,
  id catalog_id NOT NULL,
  brand_id catalog_id,
  name text NOT NULL
);

CREATE FUNCTION keep_identity() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_brand_id text := to_jsonb(OLD) ->> 'brand_id';
BEGIN
  IF NEW.id <> OLD.id THEN
    RAISE 'An id cannot change, because phones refer to it.' USING ERRCODE = 'check_violation';
  END IF;
  IF NEW.name <> OLD.name OR to_jsonb(NEW) ->> 'brand_id' <> old_brand_id THEN
    INSERT INTO former_names VALUES (TG_TABLE_NAME, OLD.id, old_brand_id, OLD.name);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER keep_identity AFTER UPDATE ON brands FOR EACH ROW EXECUTE FUNCTION keep_identity();
CREATE TRIGGER keep_identity AFTER UPDATE ON molds FOR EACH ROW EXECUTE FUNCTION keep_identity();
CREATE TRIGGER keep_identity AFTER UPDATE ON plastics FOR EACH ROW EXECUTE FUNCTION keep_identity();

-- Molds list their plastics by name.
CREATE FUNCTION rename_plastic_in_molds() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE molds SET plastics = array_replace(array_remove(plastics, NEW.name), OLD.name, NEW.name)
  WHERE brand_id = OLD.brand_id AND OLD.name = ANY (plastics);
  RETURN NULL;
END $$;

CREATE TRIGGER rename_in_molds AFTER UPDATE ON plastics
  FOR EACH ROW WHEN (NEW.name <> OLD.name) EXECUTE FUNCTION rename_plastic_in_molds();

-- Down Migration

DROP FUNCTION rename_plastic_in_molds, keep_identity, assign_id CASCADE;
DROP TABLE former_names;
