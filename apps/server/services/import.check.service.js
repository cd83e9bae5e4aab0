import { foldText } from '@bagwright/discs';

const ADVICE = 'correct the file, or add it in SQL if it really is another';
const COMPANY_WORDS = /(?<=.)disc(s|golf|sports)$/;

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
    return `"${name}" has since been ${change} in the database; ${ADVICE}`;
  });
}

function repeatFinder({ keyOf }) {
  const firstLines = new Map();
  return ({ table, brand, name, line }) => {
    const key = [table, keyOf(brand), keyOf(name)].join('\n');
    if (firstLines.has(key)) return [`${brand} "${name}" is already on line ${firstLines.get(key)}`];
    firstLines.set(key, line);
    return [];
  };
}

/** "PA3" beside "PA-3", or "Innova Discs" beside "Innova", would list the same discs twice. */
function lookAlikeFinder({ stored, keyOf, find, brandOf }) {
  function looseKey(table, name, brandName) {
    const folded = foldText(name) || keyOf(name);
    return table === 'brands' ? folded.replace(COMPANY_WORDS, '') : [table, keyOf(brandName), folded].join('\n');
  }
  const known = new Map(stored.map((record) => (
    [looseKey(record.table, record.name, brandOf(record)?.name), { name: record.name, place: 'the database' }]
  )));

  return (row) => [['brands', row.brand], [row.table, row.name, find('brands', row.brand)]]
    .flatMap(([table, name, owner]) => {
      if (find(table, name, owner)) return [];
      const key = looseKey(table, name, row.brand);
      if (!known.has(key)) known.set(key, { name, place: `${row.file} line ${row.line}` });
      const other = known.get(key);
      return keyOf(other.name) === keyOf(name) ? [] : `"${name}" looks like "${other.name}" in ${other.place}; ${ADVICE}`;
    });
}

/** Problems with rows that are each well formed: repeated, outdated and nearly equal names. */
export function findConflicts(rows, matcher) {
  const repeatsIn = repeatFinder(matcher);
  const lookAlikesIn = lookAlikeFinder(matcher);
  return rows.flatMap((row) => {
    const renames = renamesIn(row, matcher);
    const causes = [...repeatsIn(row), ...renames.length > 0 ? renames : lookAlikesIn(row)];
    return causes.map((cause) => ({ file: row.file, line: row.line, cause }));
  });
}
