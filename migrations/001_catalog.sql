-- Up Migration

-- Two names are the same when their keys are. ICU keeps keys, and so ids, free of the locale.
CREATE FUNCTION name_key(name text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN lower(translate(normalize(name, NFKC), '‘’‐–—', '''''---') COLLATE "und-x-icu");

CREATE FUNCTION is_tidy_name(name text, max_length integer) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN char_length(name) <= max_length AND name COLLATE "und-x-icu" ~ '^\S+( \S+)*$';

CREATE FUNCTION is_plastic_list(names text[]) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN coalesce(array_ndims(names), 1) = 1 AND cardinality(names) = (
    SELECT count(DISTINCT name_key(name)) FROM unnest(names) AS name WHERE is_tidy_name(name, 30)
  );

-- Ids travel in comma-separated URL parameters.
CREATE DOMAIN catalog_id AS text CONSTRAINT id_is_url_safe CHECK (VALUE ~ '^[A-Za-z0-9_-]{1,32}$');

CREATE DOMAIN flight_number AS real CONSTRAINT steps_of_a_half CHECK (VALUE * 2 = round(VALUE * 2));

-- Name lengths are those of the app's own fields, so that any catalog disc can become a custom one.
CREATE TABLE brands (
  id catalog_id PRIMARY KEY,
  name text NOT NULL CONSTRAINT name_is_trimmed_and_1_to_40_long CHECK (is_tidy_name(name, 40)),
  active boolean NOT NULL DEFAULT true
);
CREATE UNIQUE INDEX brand_name_is_unique ON brands (name_key(name));

CREATE TABLE molds (
  id catalog_id PRIMARY KEY,
  brand_id catalog_id NOT NULL REFERENCES brands,
  name text NOT NULL CONSTRAINT name_is_trimmed_and_1_to_40_long CHECK (is_tidy_name(name, 40)),
  type text NOT NULL CHECK (type IN ('putter', 'midrange', 'fairway', 'distance')),
  speed flight_number NOT NULL CONSTRAINT speed_is_1_to_15 CHECK (speed BETWEEN 1 AND 15),
  glide flight_number NOT NULL CONSTRAINT glide_is_0_to_7 CHECK (glide BETWEEN 0 AND 7),
  turn flight_number NOT NULL CONSTRAINT turn_is_minus_5_to_2 CHECK (turn BETWEEN -5 AND 2),
  fade flight_number NOT NULL CONSTRAINT fade_is_0_to_6 CHECK (fade BETWEEN 0 AND 6),
  plastics text[] NOT NULL DEFAULT '{}'
    CONSTRAINT plastics_are_distinct_trimmed_and_1_to_30_long CHECK (is_plastic_list(plastics)),
  released_on date CHECK (released_on BETWEEN '1900-01-01' AND '2099-12-31'),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX mold_name_is_unique_in_brand ON molds (brand_id, name_key(name));

CREATE TABLE plastics (
  id catalog_id PRIMARY KEY,
  brand_id catalog_id NOT NULL REFERENCES brands,
  name text NOT NULL CONSTRAINT name_is_trimmed_and_1_to_30_long CHECK (is_tidy_name(name, 30)),
  family text NOT NULL CHECK (
    family IN ('base', 'grip', 'premium_durable', 'premium_translucent', 'blend', 'other')
  )
);
CREATE UNIQUE INDEX plastic_name_is_unique_in_brand ON plastics (brand_id, name_key(name));

-- Down Migration

DROP TABLE plastics, molds, brands;
DROP DOMAIN flight_number, catalog_id;
DROP FUNCTION is_plastic_list, is_tidy_name, name_key;
