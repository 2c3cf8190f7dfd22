import { parseDatabaseUrl } from '../config.ts';
import { migrateDatabase } from '../db/migrations.ts';

import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
