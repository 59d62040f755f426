import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRecords } from '../../src/database/recordMapping.js';
import { withTransaction } from '../../src/database/transaction.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

const TIMESTAMPS = [
  '2026-07-14T10:20:30.000Z',
  '2026-07-14T23:59:59.400Z',
  '2026-01-14T00:00:00.007Z',
  '1000-01-01T00:00:00.120Z',
];

for (const timeZone of ['UTC', 'Europe/London', 'Asia/Kathmandu']) {
  test(`reads timestamps unchanged from a database in ${timeZone}`, async () => {
    const records = await withTransaction(server.pool, async client => {
      await client.query(`SET LOCAL TIME ZONE '${timeZone}'`);
      return queryRecords(
        client,
        'SELECT unnest($1::timestamptz[]) AS created_at',
        [TIMESTAMPS],
      );
    });

    assert.deepEqual(
      records.map(record => record.createdAt),
      TIMESTAMPS,
    );
  });
}
