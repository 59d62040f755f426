import { getSetting, saveSettings } from '../database/settingsRepository';
import { invalidateLocalQueries } from '../store/queryCache';
import { updateSyncStatus } from '../store/syncSlice';
import { storeServerCopies } from './rebuildRecords';
import { refreshReference } from './refreshReference';
import { writeAndPublish } from './writeAndPublish';

const countRecords = page => page.bins.length + page.batches.length;

const fetchPage = async ({ api, clock }, cursor, requestOptions) => {
  // The server reads its clock when the request arrives. The response can come
  // much later: on a slow link, or after the app was suspended.
  const sendTimeMs = clock.now();
  const page = await api.getChanges(cursor, requestOptions);
  return { ...page, clockOffsetMs: Date.parse(page.serverTime) - sendTimeMs };
};

const storePage = async (runtime, page) => {
  const { nextCursor, serverTime, clockOffsetMs, hasMore } = page;
  await writeAndPublish(runtime, async connection => {
    await storeServerCopies(connection, 'batch', page.batches);
    await storeServerCopies(connection, 'bin', page.bins);
    await saveSettings(connection, {
      pullState: { cursor: nextCursor, serverTime, clockOffsetMs },
      // The server clamped the pushed times, so serverTime is now their upper bound.
      lastPushedOperationAt: null,
      ...(!hasMore && { lastSyncAt: serverTime }),
    });
  });
  if (countRecords(page) > 0) {
    invalidateLocalQueries(runtime.queryClient);
  }
};

/**
 * Downloads every change after the stored cursor. Each page is stored with its
 * cursor in one transaction, so an interrupted download resumes where it stopped.
 */
export const pullChanges = async (runtime, requestOptions) => {
  const { database, store } = runtime;
  const { cursor } = await database.read(connection =>
    getSetting(connection, 'pullState'),
  );
  let page = await fetchPage(runtime, cursor, requestOptions);
  await refreshReference(runtime, page.referenceVersion, requestOptions);

  let storedCount = 0;
  while (page.hasMore) {
    // The next page downloads while this one is stored. Its failure surfaces
    // at the await below; the catch only marks it as handled until then.
    const nextPage = fetchPage(runtime, page.nextCursor, requestOptions);
    nextPage.catch(() => {});
    await storePage(runtime, page);
    storedCount += countRecords(page);
    const totalCount = storedCount + page.remainingCount;
    store.dispatch(
      updateSyncStatus({ downloadProgress: { storedCount, totalCount } }),
    );
    page = await nextPage;
  }
  await storePage(runtime, page);
  store.dispatch(updateSyncStatus({ lastSyncAt: page.serverTime }));
};
