import { flightOf } from '@bagwright/discs';

// Each statement leaves stored names as they are spelled, and skips rows that wouldn't change.
const UPSERTS = {
  brands: `
    INSERT INTO brands (name) SELECT name FROM json_populate_recordset(NULL::brands, $1)
    ON CONFLICT (name_key(name)) DO NOTHING`,
  plastics: `
    INSERT INTO plastics (brand_id, name, family)
    SELECT brand_id, name, family FROM json_populate_recordset(NULL::plastics, $1)
    ON CONFLICT (brand_id, name_key(name)) DO UPDATE SET family = excluded.family
    WHERE plastics.family <> excluded.family`,
  molds: `
    INSERT INTO molds AS stored
      (brand_id, name, type, speed, glide, turn, fade, plastics, released_on)
    SELECT brand_id, name, type, speed, glide, turn, fade, plastics, released_on
    FROM json_populate_recordset(NULL::molds, $1)
    ON CONFLICT (brand_id, name_key(name)) DO UPDATE SET
      type = excluded.type, speed = excluded.speed, glide = excluded.glide, turn = excluded.turn,
      fade = excluded.fade, plastics = excluded.plastics, released_on = excluded.released_on
    WHERE to_jsonb(stored) - '{id,name,updated_at}'::text[]
      <> to_jsonb(excluded) - '{id,name,updated_at}'::text[]`,
};

async function upsert(client, table, records) {
  const { rowCount } = await client.query(UPSERTS[table], [JSON.stringify(records)]);
  const added = records.filter(({ isNew }) => isNew).length;
  return { added, updated: rowCount - added, unchanged: records.length - rowCount };
}

/** The first spelling of each name. */
function distinct(names, keyOf) {
  const spellings = new Map();
  for (const name of names) spellings.set(keyOf(name), spellings.get(keyOf(name)) ?? name);
  return [...spellings.values()];
}

/** A new brand takes its commonest spelling, so that one "INNOVA" among many doesn't name it. */
export function writeBrands(client, rows, { find, keyOf }) {
  const uses = new Map();
  for (const { brand } of rows) uses.set(brand, (uses.get(brand) ?? 0) + 1);
  const commonestFirst = [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a));
  return upsert(client, 'brands', distinct(commonestFirst, keyOf).map((name) => (
    { name, isNew: !find('brands', name) }
  )));
}

function writeBrandRows(client, table, rows, { find }, columnsOf) {
  return upsert(client, table, rows.filter((row) => row.table === table).map((row) => {
    const brand = find('brands', row.brand);
    const stored = find(table, row.name, brand);
    return { brand_id: brand.id, name: row.name, isNew: !stored, ...columnsOf(row, stored, brand) };
  }));
}

export const writePlastics = (client, rows, matcher) => (
  writeBrandRows(client, 'plastics', rows, matcher, ({ family }) => ({ family }))
);

/** What a file leaves out stays: its plastics join the stored ones, and a stored date is kept. */
export const writeMolds = (client, rows, matcher) => (
  writeBrandRows(client, 'molds', rows, matcher, (row, stored, brand) => {
    const listed = row.plastics.map((name) => matcher.find('plastics', name, brand)?.name ?? name);
    return {
      type: row.type,
      ...flightOf(row),
      plastics: distinct([...stored?.plastics ?? [], ...listed], matcher.keyOf),
      released_on: row.released_on ?? stored?.releasedOn,
    };
  })
);
