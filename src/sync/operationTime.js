import { getLastQueuedAt } from '../database/operationRepository';
import { getSetting, saveSettings } from '../database/settingsRepository';

const getLatestTimeMs = timestamps =>
  Math.max(0, ...timestamps.filter(Boolean).map(Date.parse));

/**
 * Returns the device's time, corrected by its last known offset from the server.
 * The result is later than everything that the user has seen or done, even if
 * the clock was set back since.
 */
export const getNextOperationTimeMs = async (connection, clock) => {
  const { cursor, serverTime, clockOffsetMs } = await getSetting(
    connection,
    'pullState',
  );
  const latestKnownTimeMs = getLatestTimeMs([
    cursor,
    serverTime,
    await getSetting(connection, 'lastPushedOperationAt'),
    await getLastQueuedAt(connection),
  ]);
  return Math.max(clock.now() + clockOffsetMs, latestKnownTimeMs + 1);
};

/**
 * Stores the lower bounds that a push adds. Its response can show other devices'
 * changes made after the last pull, and the server's time is at least theirs.
 */
export const savePushTimes = async (connection, operations, serverCopies) => {
  const pullState = await getSetting(connection, 'pullState');
  const serverTimeMs = getLatestTimeMs([
    pullState.serverTime,
    ...serverCopies.map(({ updatedAt }) => updatedAt),
  ]);
  await saveSettings(connection, {
    lastPushedOperationAt: operations.at(-1).createdAt,
    pullState: {
      ...pullState,
      serverTime: new Date(serverTimeMs).toISOString(),
    },
  });
};
