import { after, before } from 'node:test';
import supertest from 'supertest';
import { loadConfig } from '../../src/config.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createTestEnvironment } from './testEnvironment.js';

/** Returns the address of a server on `port`, and a factory of clients that trust it. */
export function createEndpoint(environment, port) {
  const url = `https://${environment.variables.HOST}:${port}`;
  const ca = environment.caCertificate;
  return { url, createAgent: () => supertest.agent(url).ca(ca) };
}

/** Starts a server instance in this process. `variables` override the settings. */
export async function startTestInstance(environment, variables) {
  const config = loadConfig({ ...environment.variables, ...variables });
  const logLines = [];
  const logger = createLogger(config, { write: line => logLines.push(line) });
  const { port, stop } = await startServer(config, logger);
  return { ...createEndpoint(environment, port), config, logLines, stop };
}

/**
 * Runs an HTTPS server on its own database for the tests of one file. The
 * returned object is populated before the first test.
 */
export function useTestServer(variables) {
  const server = {};

  before(async () => {
    server.environment = await createTestEnvironment();
    Object.assign(
      server,
      await startTestInstance(server.environment, variables),
    );
    server.pool = createPool(server.config);
  });

  after(async () => {
    await server.stop?.();
    await server.pool?.end();
    await server.environment?.dispose();
  });

  return server;
}
