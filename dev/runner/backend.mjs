import https from 'node:https';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { loadConfig } from '../../server/src/config.js';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/server.js';
import { LOOPBACK_ADDRESS } from './loopback.mjs';

const SERVER_PATHS = ['/auth', '/sync', '/health', '/office'];

// The browser's hop is plain HTTP, and Safari exempts localhost from none of these.
const removeHttpsRequirements = ({ headers }) => {
  delete headers['strict-transport-security'];
  headers['set-cookie'] &&= headers['set-cookie'].map(cookie =>
    cookie.replace(/; Secure/i, ''),
  );
  headers['content-security-policy'] &&= headers[
    'content-security-policy'
  ].replace(/;?upgrade-insecure-requests/, '');
};

/**
 * Starts the HTTPS server. Returns the `router` that connects a preview to it,
 * through a proxy that trusts only the development CA.
 *
 * @param {object} options
 * @param {object} options.credentials From `prepareCredentials`.
 * @param {object} options.settings Server environment variables.
 * @param {string} options.storageName Names the preview's browser storage.
 */
export const startBackend = async ({ credentials, settings, storageName }) => {
  const config = loadConfig({
    HOST: LOOPBACK_ADDRESS,
    LOG_LEVEL: 'error',
    ...settings,
    ...credentials.serverSettings,
  });
  const { port, stop } = await startServer(config, createLogger(config));

  const router = express
    .Router()
    .get('/preview-config.json', (request, response) =>
      response.json({ backend: 'server', storageName }),
    )
    .use(
      createProxyMiddleware({
        pathFilter: SERVER_PATHS,
        target: `https://${LOOPBACK_ADDRESS}:${port}`,
        secure: true,
        agent: new https.Agent({
          ca: credentials.caCertificate,
          servername: 'localhost',
          keepAlive: true,
        }),
        on: { proxyRes: removeHttpsRequirements },
      }),
    );
  return { router, stop };
};
