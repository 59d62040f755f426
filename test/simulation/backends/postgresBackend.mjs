import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { setTimeout } from 'node:timers/promises';
import {
  insertBinTypes,
  insertFarms,
} from '../../../dev/runner/seedDatabase.mjs';
import { SEED_REFERENCE } from '../../../dev/seed/reference.js';
import { createPool } from '../../../server/src/database/pool.js';
import { changeFarmData } from '../../../server/src/farmData/changeFarmData.js';
import * as rules from '../../../server/src/sync/rules/index.js';
import { createTestEnvironment } from '../../../server/test/support/testEnvironment.js';
import { requireAppModule } from '../requireAppModule.mjs';
import { startServerProcess } from './serverProcess.mjs';

const { createApi } = requireAppModule('../../src/api/client');
const { createNodeHttpClient } = requireAppModule('../support/nodeHttpClient');

const getMedian = values =>
  values.toSorted((first, second) => first - second)[
    Math.floor(values.length / 2)
  ];

const createFarms = async pool => {
  const farms = [randomUUID(), randomUUID()].map(id => ({
    id,
    name: `Farm ${id}`,
    growerCode: `GR-${id}`,
  }));
  const accounts = farms.flatMap(farm =>
    ['grower', 'logistics', 'harvester'].map(role => ({
      id: randomUUID(),
      farmId: farm.id,
      username: `${role}.${farm.id}`,
      displayName: `${role} of ${farm.name}`,
      password: randomUUID(),
      role,
    })),
  );
  await insertFarms(pool, { farms, accounts });
  return { farms, accounts, binTypes: SEED_REFERENCE.binTypes };
};

const createDatabaseControls = pool => ({
  // The lock waits for the transaction of a killed server to end.
  getLastCommitTime: async farmId => {
    const { rows } = await pool.query(
      'SELECT changed_at FROM farms WHERE id = $1 FOR SHARE',
      [farmId],
    );
    return rows[0].changed_at.toISOString();
  },
  applyStaffRule: (farmId, ruleName, command) => {
    const { batchId, binId } = command;
    const scope = batchId ? { batchIds: [batchId] } : { binIds: [binId] };
    return changeFarmData(pool, [{ farmId, ...scope }], ([state]) =>
      rules[ruleName](state, command),
    );
  },
  saveAccount: ({ id, role }) =>
    pool.query(
      `UPDATE accounts SET role = $2, credential_version = credential_version + 1
       WHERE id = $1`,
      [id, role],
    ),
});

/** Starts the real server on a new database. Each scenario gets two new farms in it. */
export const startPostgresEnvironment = async () => {
  const { variables, caCertificate, dispose } = await createTestEnvironment();
  const pool = createPool({ databaseUrl: variables.DATABASE_URL });
  await insertBinTypes(pool);
  let server = await startServerProcess(variables);
  const httpClient = createNodeHttpClient(
    server.url,
    new Agent({ ca: caCertificate, keepAlive: true }),
  );
  const api = createApi(httpClient);
  const pushDurationsMs = [];

  const pushOperations = async (operations, options) => {
    const startTimeMs = performance.now();
    const results = await api.pushOperations(operations, options);
    pushDurationsMs.push(performance.now() - startTimeMs);
    return results;
  };

  /** Kills the server after `delayPercent` of the median push duration, and restarts it. */
  const pushAndKill = async (operations, options, delayPercent) => {
    const response = api.pushOperations(operations, options);
    const delayMs = (getMedian(pushDurationsMs) * delayPercent) / 100;
    await Promise.allSettled([response, setTimeout(delayMs).then(server.kill)]);
    server = await startServerProcess(variables);
    httpClient.defaults.baseURL = server.url;
    return response;
  };

  return {
    hasServerProcess: true,
    createBackend: async () => ({
      ...(await createFarms(pool)),
      ...createDatabaseControls(pool),
      api: { ...api, pushOperations },
      now: Date.now,
      pushAndKill,
    }),
    stop: async () => {
      await server.kill();
      await pool.end();
      await dispose();
    },
  };
};
