import { randomUUID } from 'node:crypto';
import { addCleanup } from '../../test/support/cleanup';
import { createTestStorage } from '../../test/support/testStorage';
import { openEncryptedDatabase } from './openEncryptedDatabase';
import {
  deleteOperations,
  getQueueSummary,
  insertOperations,
  stopOperation,
} from './operationRepository';

const REFUSAL = { reason: 'superseded' };

const setUpQueue = async entityIds => {
  const connection = await openEncryptedDatabase(createTestStorage());
  addCleanup(connection.close);
  const operations = entityIds.map(entityId => ({
    id: randomUUID(),
    action: 'editBin',
    entityId,
    payload: {},
    createdAt: '2027-07-15T12:00:00.000Z',
    attempts: 0,
    lastError: null,
    refusal: null,
  }));
  await insertOperations(connection, operations);
  const getPendingCount = async () =>
    (await getQueueSummary(connection)).pendingCount;
  return { connection, operations, getPendingCount };
};

test('counts a record with several queued operations once', async () => {
  const { getPendingCount } = await setUpQueue(['bin-1', 'bin-2', 'bin-1']);

  expect(await getPendingCount()).toBe(2);
});

test('a record stays pending while it has a queued operation', async () => {
  const { connection, operations, getPendingCount } = await setUpQueue([
    'bin-1',
    'bin-1',
  ]);

  await deleteOperations(connection, [operations[0]]);

  expect(await getPendingCount()).toBe(1);
});

test("deleting all of a record's operations subtracts it once", async () => {
  const { connection, operations, getPendingCount } = await setUpQueue([
    'bin-1',
    'bin-1',
    'bin-2',
  ]);

  await deleteOperations(connection, operations.slice(0, 2));

  expect(await getPendingCount()).toBe(1);
});

test('a record whose only operation is stopped is not pending', async () => {
  const { connection, operations, getPendingCount } = await setUpQueue([
    'bin-1',
  ]);

  await stopOperation(connection, operations[0].id, REFUSAL);

  expect(await getPendingCount()).toBe(0);
});

test('deleting a stopped operation leaves the count unchanged', async () => {
  const { connection, operations, getPendingCount } = await setUpQueue([
    'bin-1',
    'bin-2',
  ]);
  await stopOperation(connection, operations[0].id, REFUSAL);

  await deleteOperations(connection, [operations[0]]);

  expect(await getPendingCount()).toBe(1);
});
