import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { hashPassword } from '../../auth/passwords.js';
import { clearSignInFailures } from '../../auth/signInLimiter.js';
import { normalizeUsername } from '../../auth/usernames.js';
import { writeRecord } from './recordService.js';

const CONSONANTS = 'bdfghjkmnrstvz';
const VOWELS = 'aeiou';
const GROUP_ALPHABETS = [CONSONANTS, VOWELS, CONSONANTS, VOWELS];
const GROUP_COUNT = 4;

export const usernameSchema = z
  .string('Enter the username.')
  .overwrite(normalizeUsername)
  .min(1, 'Enter the username.')
  .regex(
    /^[a-z0-9._-]{3,40}$/,
    'The username needs 3 to 40 letters (a–z), digits, dots, hyphens or underscores.',
  );

// Pronounceable and in lower case, such as kato-mesi-ruba-dove: 49 bits of entropy.
function generatePassword() {
  const generateGroup = () =>
    GROUP_ALPHABETS.map(letters => letters[randomInt(letters.length)]).join('');
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/**
 * Calls `writeRecord` with the hash of `password` added to the fields. The
 * outcome's `credentials` hold the only plain-text copy.
 */
export async function writeRecordWithPassword(
  context,
  type,
  change,
  password = generatePassword(),
) {
  const passwordHash = await hashPassword(password);
  const outcome = await writeRecord(context, type, {
    ...change,
    fields: { ...change.fields, passwordHash },
  });
  const { username, displayName } = outcome.record;
  return { ...outcome, credentials: { username, displayName, password } };
}

/**
 * Gives an account a generated password and lifts its sign-in block. A database
 * trigger ends its sessions.
 * @param {'farm' | 'staff'} limiterKeyPrefix As given to `createSignInLimiter`.
 */
export function resetPassword(context, type, id, limiterKeyPrefix) {
  return writeRecordWithPassword(context, type, {
    id,
    verb: 'Reset the password of',
    beforeUpdate: (client, { username }) =>
      clearSignInFailures(client, limiterKeyPrefix, username),
  });
}
