import { z } from 'zod';
import { verifyPassword } from '../../auth/passwords.js';
import { createSignInLimiter } from '../../auth/signInLimiter.js';
import { normalizeUsername } from '../../auth/usernames.js';
import { FormError } from '../http/errors.js';
import { formatCount } from '../http/formatters.js';
import { defineRequiredText, parseForm } from '../http/validation.js';
import { findRecordById } from '../records/recordRepository.js';
import { findStaffByUsername } from '../staff/staffRepository.js';

const signInSchema = z.object({
  username: defineRequiredText('username', 100),
  password: z.string().min(1, 'Enter the password.').prefault(''),
});

function createRateLimitError({ retryAfterSeconds }) {
  const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
  return new FormError(429, `Too many wrong passwords. Try again in ${delay}.`);
}

/** Creates sign-in and session authentication for staff accounts. */
export function createSessionService(pool) {
  const { limitAttempt } = createSignInLimiter(pool, 'staff');

  /** Resolves to the active staff account that has these credentials, or null. */
  async function verifyCredentials({ username, password }, ipAddress) {
    try {
      return await limitAttempt({ username, ipAddress }, async () => {
        const staff = await findStaffByUsername(
          pool,
          normalizeUsername(username),
        );
        const isCorrect = await verifyPassword(staff?.passwordHash, password);
        return isCorrect && staff.active ? staff : null;
      });
    } catch (error) {
      throw error.reason === 'too_many_attempts'
        ? createRateLimitError(error)
        : error;
    }
  }

  /** Resolves to the identity to store in the session. */
  async function signIn(form, ipAddress) {
    const staff = await verifyCredentials(
      parseForm(signInSchema, form),
      ipAddress,
    );
    if (!staff) {
      throw new FormError(401, 'The username or password is not right.');
    }
    return { staffId: staff.id, credentialVersion: staff.credentialVersion };
  }

  /** Resolves to the staff member, or null after a password change or deactivation. */
  async function findStaff({ staffId, credentialVersion }) {
    const staff = await findRecordById(pool, 'staff_accounts', staffId);
    if (staff?.credentialVersion !== credentialVersion) {
      return null;
    }
    const { id, username, displayName, jobTitle } = staff;
    return { id, username, displayName, jobTitle };
  }

  return { verifyCredentials, signIn, findStaff };
}
