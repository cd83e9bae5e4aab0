import { withPool } from '../lib/database.js';
import { OperatorError, runCommand } from '../lib/errors.js';
import { resolveTypedPath } from '../lib/paths.js';
import { databaseSettings, readSettings } from '../lib/settings.js';
import { importCatalog } from '../services/catalog.import.service.js';

await runCommand(async () => {
  const [folder, ...extra] = process.argv.slice(2);
  if (!folder || folder.startsWith('-') || extra.length > 0) {
    throw new OperatorError('Usage: npm run catalog:import -- <folder with molds.csv and plastics.csv>');
  }

  const { counts, notes, version, changed } = await withPool(
    readSettings(databaseSettings).DATABASE_URL,
    (pool) => importCatalog(pool, resolveTypedPath(folder)),
  );

  notes.forEach((note) => console.log(note));
  for (const [table, { added, updated, unchanged }] of Object.entries(counts)) {
    console.log(`${table}: ${added} added, ${updated} updated, ${unchanged} unchanged`);
  }
  console.log(changed ? `Published version ${version}.` : `Nothing changed; the version is still ${version}.`);
});
