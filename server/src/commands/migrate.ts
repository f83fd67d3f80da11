import { parseConfig } from '../config.js';
import { migrateDatabase } from '../db/migrate-database.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  await migrateDatabase(parseConfig(process.env).DATABASE_URL);
  console.log('The database is up to date.');
});
