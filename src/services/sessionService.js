import { getSetting, saveSettings } from '../database/settingsRepository';
import { RuleError } from '../domain/RuleError';
import { updateSession } from '../store/sessionSlice';
import { updateSyncStatus } from '../store/syncSlice';

// The stored records and queue belong to one account, so no other account's
// token may ever replace its token.
const assertSameAccount = (storedSession, session) => {
  if (storedSession?.user.id !== session.user.id) {
    throw new RuleError(
      'different_account',
      `user.id must be ${storedSession?.user.id}, received ${session.user.id}`,
    );
  }
};

/**
 * Signs in, caches the session and starts the first sync.
 * Rejects with an `ApiError`: status 401, 403 or 429 for a refusal.
 */
export const signIn = async (
  { api, database, store, syncScheduler },
  credentials,
) => {
  const username = credentials.username.trim().toLowerCase();
  const session = {
    ...(await api.login({ username, password: credentials.password })),
    username,
  };
  await database.write(async connection => {
    assertSameAccount(
      (await getSetting(connection, 'session')) ?? session,
      session,
    );
    await saveSettings(connection, { session });
  });
  store.dispatch(updateSession({ status: 'signedIn', user: session.user }));
  syncScheduler.syncNow();
};

/** Gets a new token for the signed-in account and resumes the queue. Rejects as `signIn` does. */
export const renewSession = async (
  { api, database, store, syncScheduler },
  { password },
) => {
  const { username } = await database.read(connection =>
    getSetting(connection, 'session'),
  );
  const session = { ...(await api.login({ username, password })), username };
  await database.write(async connection => {
    assertSameAccount(await getSetting(connection, 'session'), session);
    await saveSettings(connection, { session });
  });
  store.dispatch(updateSession({ user: session.user }));
  store.dispatch(
    updateSyncStatus({ isSessionExpired: false, isPasswordRequested: false }),
  );
  syncScheduler.syncNow();
};

/** Stores the interface language. */
export const saveLanguage = async ({ database, store }, { language }) => {
  await database.write(connection => saveSettings(connection, { language }));
  store.dispatch(updateSession({ language }));
};
