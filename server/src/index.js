import { runCommand } from './commands/runCommand.js';
import { loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

// The listeners stay attached: npm forwards a terminal's signal a second time.
function waitForShutdownSignal() {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config);
  const server = await startServer(config, logger);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port }, 'server listening');

  logger.info({ signal: await shutdownSignal }, 'server stopping');
  await server.stop();
});
// A socket to a silent database never closes, and would keep the process alive.
process.exit();
