import { config as loadEnvironmentFile } from 'dotenv';

/** Runs an entry point with `.env` loaded. A failure prints its message and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  loadEnvironmentFile({ path: new URL('../../.env', import.meta.url), quiet: true });
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
