import { withPool } from '../lib/database.js';
import { runCommand } from '../lib/errors.js';
import { migrate } from '../lib/migrations.js';
import { databaseSettings, readSettings } from '../lib/settings.js';

await runCommand(async () => {
  const applied = await withPool(readSettings(databaseSettings).DATABASE_URL, migrate);
  console.log(applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The database is up to date.');
});
