import {
  deleteOperations,
  listQueuedOperations,
  recordFailedAttempt,
  stopOperation,
} from '../database/operationRepository';
import { isDeletion, toSyncOp } from '../domain/operations';
import { invalidateLocalQueries } from '../store/queryCache';
import { discardLocalRecords } from './operationQueue';
import { savePushTimes } from './operationTime';
import { rebuildOperationRecords } from './rebuildRecords';
import { writeAndPublish } from './writeAndPublish';

const MAX_OPERATIONS_PER_REQUEST = 250;
// Gzipped, a request of this JSON length and its response fit the request
// timeout at 50 kbit/s. It binds only for long notes or many submits.
const MAX_REQUEST_LENGTH = 90_000;
const REQUEST_REFUSED_STATUSES = [400, 413];

const readNextRequest = async database => {
  const operations = await database.read(connection =>
    listQueuedOperations(connection, MAX_OPERATIONS_PER_REQUEST),
  );
  let requestLength = 0;
  return operations.filter(operation => {
    requestLength += JSON.stringify(toSyncOp(operation)).length;
    return requestLength <= MAX_REQUEST_LENGTH;
  });
};

const sendOperations = async (runtime, operations, requestOptions) => {
  try {
    return await runtime.api.pushOperations(
      operations.map(toSyncOp),
      requestOptions,
    );
  } catch (error) {
    if (REQUEST_REFUSED_STATUSES.includes(error.status)) {
      const { message } = error;
      return operations.map(({ id }) => ({
        id,
        status: 'error',
        reason: 'request_refused',
        message,
      }));
    }
    if (error.status !== 401 && error.kind !== 'cancelled') {
      await writeAndPublish(runtime, connection =>
        recordFailedAttempt(connection, operations, error.message),
      );
    }
    throw error;
  }
};

const storeResults = async (connection, operations, results) => {
  await deleteOperations(
    connection,
    results.filter(({ status }) => status === 'ok'),
  );
  for (const { id, status, reason, message, binIds } of results) {
    if (status !== 'ok') {
      await stopOperation(connection, id, { reason, message, binIds });
    }
  }
  const serverCopies = results.map(({ record }) => record).filter(Boolean);
  await rebuildOperationRecords(connection, operations, serverCopies);

  // The user deleted these records before learning that their creation was refused.
  const abandonedIds = operations
    .filter(
      (operation, index) =>
        isDeletion(operation) && results[index].record === null,
    )
    .map(({ entityId }) => entityId);
  await discardLocalRecords(connection, abandonedIds);

  await savePushTimes(connection, operations, serverCopies);
};

/** Pushes the queue in order until it is empty. Rejects at the first failed request. */
export const pushQueue = async (runtime, requestOptions) => {
  let operations = await readNextRequest(runtime.database);
  while (operations.length > 0) {
    const results = await sendOperations(runtime, operations, requestOptions);
    await writeAndPublish(runtime, connection =>
      storeResults(connection, operations, results),
    );
    invalidateLocalQueries(runtime.queryClient);
    operations = await readNextRequest(runtime.database);
  }
};
