import { hash, verify } from '@node-rs/argon2';

/** Hashes a password with Argon2id and a random salt. */
export function hashPassword(password) {
  return hash(password);
}

/**
 * Checks a password. Without a `passwordHash` it does the same work and returns
 * false, so that response time does not reveal which usernames exist.
 * @param {string | undefined} passwordHash
 * @param {string} password
 */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}
