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
    keyOf,
    find: finderOver(stored),
    findRenamed: finderOver(former),
    brandOf: ({ brandId }) => byId.get(`brands/${brandId}`),
  };
}

function renamesIn(row, { find, findRenamed, brandOf }) {
  const brand = find('brands', row.brand);
  const mentions = [
    ['brands', row.brand],
    [row.table, row.name, brand],
    ...(row.plastics ?? []).map((plastic) => ['plastics', plastic, brand]),
  ];
  return mentions.flatMap(([table, name, owner]) => {
    const now = !find(table, name, owner) && findRenamed(table, name, owner);
    if (!now) return [];
    const change = owner && now.brandId !== owner.id
      ? `moved to ${brandOf(now).name} as "${now.name}"`
      : `renamed to "${now.name}"`;
    return `"${name}" has since been ${change} in the database; update the file, or add it in SQL if it is another one`;
  });
}

/** Problems with rows that are each well formed: repeats, and names that the catalog has left. */
export function findConflicts(rows, matcher) {
  const firstLines = new Map();
  return rows.flatMap((row) => {
    const causes = renamesIn(row, matcher);
    const key = [row.table, matcher.keyOf(row.brand), matcher.keyOf(row.name)].join('\n');
    if (firstLines.has(key)) causes.push(`${row.brand} "${row.name}" is already on line ${firstLines.get(key)}`);
    else firstLines.set(key, row.line);
    return causes.map((cause) => ({ file: row.file, line: row.line, cause }));
  });
}
