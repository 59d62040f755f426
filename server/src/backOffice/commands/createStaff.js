import { parseArgs } from 'node:util';
import { runCommand } from '../../commands/runCommand.js';
import { loadDatabaseConfig } from '../../config.js';
import { assertDatabaseReady } from '../../database/migrations.js';
import { createPool } from '../../database/pool.js';
import { FormError } from '../http/errors.js';
import { createStaffAccount } from '../staff/staffService.js';

const USAGE =
  'Usage: npm run create-staff -- --username <username> --name <name> [--job-title <title>]';
const OPTIONS = {
  username: { type: 'string' },
  name: { type: 'string' },
  'job-title': { type: 'string' },
};

await runCommand(async () => {
  const { values } = parseArgs({ options: OPTIONS });
  const pool = createPool(loadDatabaseConfig(process.env));
  try {
    await assertDatabaseReady(pool);
    const { username, password } = await createStaffAccount(pool, {
      username: values.username,
      displayName: values.name,
      jobTitle: values['job-title'],
    });
    console.log(`Username: ${username}\nPassword: ${password}`);
    console.log('Sign in at /office. The password is not shown again.');
  } catch (error) {
    if (error instanceof FormError) {
      const lines = [...Object.values(error.fieldErrors), USAGE];
      throw new Error(lines.join('\n'), { cause: error });
    }
    throw error;
  } finally {
    await pool.end();
  }
});
