import { selectCatalog } from './catalog.read.service.js';

/** The database decides which names are the same, since its unique indexes and ids rest on that. */
async function loadNameKeys(client, records) {
  const names = records.flatMap(({ brand = [], name, plastics = [] }) => (
    [brand, name, plastics].flat()
  ));
  const { rows } = await client.query({
    text: 'SELECT name, name_key(name) FROM unnest($1::text[]) AS name',
    values: [[...new Set(names)]],
    rowMode: 'array',
  });
  const keys = new Map(rows);
  return (name) => keys.get(name);
}

/** Finds what the catalog holds, or held before a rename, under the names in a folder's rows. */
export async function loadMatcher(client, rows) {
  const stored = Object.entries(await selectCatalog(client))
    .flatMap(([table, records]) => records.map((record) => ({ table, ...record })));
  const { rows: former } = await client.query(`
    SELECT table_name AS table, id, brand_id AS "brandId", name FROM former_names`);
  const keyOf = await loadNameKeys(client, [...rows, ...stored, ...former]);

  const byId = new Map(stored.map((record) => [`${record.table}/${record.id}`, record]));
  const address = ({ table, brandId, name }) => `${table}/${brandId ?? ''}/${keyOf(name)}`;
  function finderOver(records) {
    const ids = new Map(records.map((record) => [address(record), `${record.table}/${record.id}`]));
    return (table, name, brand) => byId.get(ids.get(address({ table, name, brandId: brand?.id })));
  }

  return {
    stored,
    keyOf,
    find: finderOver(stored),
    findRenamed: finderOver(former),
    brandOf: ({ brandId }) => byId.get(`brands/${brandId}`),
  };
}
