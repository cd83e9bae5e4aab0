import { inTransaction } from '../lib/database.js';
import { OperatorError } from '../lib/errors.js';
import { selectVersion } from './catalog.read.service.js';
import { findConflicts } from './import.check.service.js';
import { loadMatcher } from './import.match.service.js';
import { readCatalogFolder } from './import.read.service.js';
import { writeBrands, writeMolds, writePlastics } from './import.write.service.js';

function refuseIfAny(problems) {
  if (problems.length === 0) return;
  const lines = problems
    .sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line)
    .map(({ file, line, cause }) => `${file}${line ? ` line ${line}` : ''}: ${cause}`);
  const count = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
  throw new OperatorError([...lines, `Found ${count}; nothing was imported.`].join('\n'));
}

/** Adds and updates from a folder's files in one transaction, or lists every problem in them. */
export async function importCatalog(pool, folder) {
  const { rows, problems, notes } = await readCatalogFolder(folder);

  return inTransaction(pool, async (client) => {
    // Other writers wait, so that what is checked here still holds when it is written.
    await client.query('LOCK brands, molds, plastics IN SHARE ROW EXCLUSIVE MODE');
    const versionBefore = await selectVersion(client);
    const matcher = await loadMatcher(client, rows);
    refuseIfAny([...problems, ...findConflicts(rows, matcher)]);

    // Each step matches against what the one before it added.
    const brands = await writeBrands(client, rows, matcher);
    const plastics = await writePlastics(client, rows, await loadMatcher(client, rows));
    const molds = await writeMolds(client, rows, await loadMatcher(client, rows));

    const version = await selectVersion(client);
    const changed = version !== versionBefore;
    return { counts: { brands, molds, plastics }, notes, version, changed };
  });
}
