import { existsSync } from 'node:fs';

const ENV_FILE = new URL('../../.env', import.meta.url);

/**
 * Runs a command-line entry point with the settings in `.env`, if that file
 * exists. A failure prints its message and sets exit code 1.
 * @param {() => Promise<void>} command
 */
export async function runCommand(command) {
  try {
    if (existsSync(ENV_FILE)) {
      process.loadEnvFile(ENV_FILE);
    }
    await command();
  } catch (error) {
    console.error(error.message || error);
    process.exitCode = 1;
  }
}
