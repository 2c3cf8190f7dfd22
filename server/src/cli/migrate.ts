import { parseDatabaseUrl } from '../config.ts';
import { runCommand } from './runCommand.ts';
import { migrateDatabase } from '../db/migrations.ts';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
