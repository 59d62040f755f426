import { toStorableText } from '../database/storableText.js';
import { ApiError } from '../errors.js';
import { findAccountById, findAccountByUsername } from './accountRepository.js';
import { verifyPassword } from './passwords.js';
import { createSignInLimiter } from './signInLimiter.js';
import { createTokenCodec } from './tokens.js';
import { normalizeUsername } from './usernames.js';

/** Creates sign-in and token authentication for farm accounts. */
export function createAuthService({ pool, config }) {
  const { signToken, verifyToken } = createTokenCodec(config);
  const { limitAttempt } = createSignInLimiter(pool, 'farm');

  async function verifyCredentials({ username, password }) {
    const storedUsername = toStorableText(normalizeUsername(username));
    const account = await findAccountByUsername(pool, storedUsername);
    const isCorrect = await verifyPassword(account?.passwordHash, password);
    return isCorrect ? account : null;
  }

  /** Resolves to the API's `Session`. */
  async function signIn(credentials, ipAddress) {
    const account = await limitAttempt(
      { username: credentials.username, ipAddress },
      () => verifyCredentials(credentials),
    );
    if (!account) {
      throw new ApiError('invalid_credentials');
    }
    if (!account.isEnabled) {
      throw new ApiError('account_disabled');
    }
    return { ...(await signToken(account)), user: account.user };
  }

  /** Resolves to the token's `{user, farm}` as they are now. */
  async function authenticateToken(token) {
    const claims = token && (await verifyToken(token));
    const account = claims && (await findAccountById(pool, claims.sub));
    if (
      !account?.isEnabled ||
      account.credentialVersion !== claims.credentialVersion
    ) {
      throw new ApiError('invalid_token');
    }
    return { user: account.user, farm: account.farm };
  }

  return { signIn, authenticateToken };
}
