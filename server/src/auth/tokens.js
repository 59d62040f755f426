import { createSecretKey } from 'node:crypto';
import { SignJWT, errors, jwtVerify } from 'jose';

const ALGORITHM = 'HS256';
const SECONDS_PER_DAY = 86_400;

/** Creates the signer and verifier of bearer tokens. */
export function createTokenCodec({ tokenSecret, tokenLifetimeDays }) {
  const key = createSecretKey(tokenSecret, 'utf8');

  async function signToken({ user, credentialVersion }) {
    const expirySeconds =
      Math.floor(Date.now() / 1000) + tokenLifetimeDays * SECONDS_PER_DAY;
    const claims = { farmId: user.farmId, role: user.role, credentialVersion };
    const token = await new SignJWT(claims)
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(user.id)
      .setExpirationTime(expirySeconds)
      .sign(key);
    return { token, expiresAt: new Date(expirySeconds * 1000).toISOString() };
  }

  /** Resolves to the claims, or to null if the token is invalid or expired. */
  async function verifyToken(token) {
    try {
      const { payload } = await jwtVerify(token, key, {
        algorithms: [ALGORITHM],
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return null;
      }
      throw error;
    }
  }

  return { signToken, verifyToken };
}
