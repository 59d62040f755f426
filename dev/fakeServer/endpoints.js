import { normalizeUsername } from '../../server/src/auth/usernames';
import { applyOperations } from '../../server/src/sync/rules';
import { ApiError } from '../../src/api/ApiError';
import { changeFarm, readChangePage } from './serverState';

const DEFAULT_PAGE_SIZE = 1000;
const DEFAULT_TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

const copyAsJson = value => JSON.parse(JSON.stringify(value));

const createUnauthorizedError = reason =>
  new ApiError({ kind: 'http', status: 401, reason });

/** Creates the API's four methods as synchronous functions over `state`. */
export const createEndpoints = ({
  state,
  clock,
  farms,
  accounts,
  pageSize = DEFAULT_PAGE_SIZE,
  tokenLifetimeMs = DEFAULT_TOKEN_LIFETIME_MS,
}) => {
  const authenticateUser = token => {
    const session = state.sessionsByToken.get(token);
    if (!session || Date.parse(session.expiresAt) <= clock.now()) {
      throw createUnauthorizedError('invalid_token');
    }
    return session.user;
  };

  const readReference = user => ({
    binTypes: state.binTypes,
    farm: farms.find(farm => farm.id === user.farmId),
    user,
  });

  return {
    login({ username, password }) {
      const account = accounts.find(
        candidate => candidate.username === normalizeUsername(username),
      );
      if (!account || account.password !== password) {
        throw createUnauthorizedError('invalid_credentials');
      }
      const { id, farmId, role, displayName } = account;
      const session = {
        token: `fake-token-${++state.lastTokenNumber}`,
        user: { id, farmId, role, displayName },
        expiresAt: new Date(clock.now() + tokenLifetimeMs).toISOString(),
      };
      state.sessionsByToken.set(session.token, session);
      return copyAsJson(session);
    },

    getReference: ({ token }) =>
      copyAsJson(readReference(authenticateUser(token))),

    pushOperations(operations, { token }) {
      const user = authenticateUser(token);
      return changeFarm(
        state,
        { farmId: user.farmId, nowMs: clock.now() },
        farmState =>
          copyAsJson(applyOperations(farmState, copyAsJson(operations), user)),
      );
    },

    getChanges(since, { token }) {
      const user = authenticateUser(token);
      return copyAsJson({
        ...readChangePage(state, { farmId: user.farmId, since, pageSize }),
        referenceVersion: JSON.stringify(readReference(user)),
        serverTime: new Date(clock.now()),
      });
    },
  };
};
