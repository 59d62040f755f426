import { loadDatabaseConfig } from '../config.js';
import { migrateDatabase } from '../database/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const { databaseUrl } = loadDatabaseConfig(process.env);
  const migrationNames = await migrateDatabase(databaseUrl);
  console.log(
    migrationNames.length > 0
      ? `Applied ${migrationNames.join(', ')}`
      : 'The database schema is up to date',
  );
});
