import { SetupError } from './SetupError.mjs';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_CHECK_INTERVAL_MS = 250;

// npm forwards a signal only to its shell, and dash exits without passing it on.
const watchNpmShell = onExit => {
  const shellPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== shellPid) {
      onExit();
    }
  }, PARENT_CHECK_INTERVAL_MS);
};

/**
 * Runs `startServices`, which passes the promise of each `{stop}` through
 * `trackService`. A stop signal or an error lets a starting service finish,
 * stops all of them in reverse order and ends the process.
 */
export const runUntilSignal = async startServices => {
  const servicePromises = [];
  let isStopping = false;

  const trackService = servicePromise => {
    servicePromises.unshift(servicePromise);
    return servicePromise;
  };

  const stopAndExit = async error => {
    if (isStopping) {
      return;
    }
    isStopping = true;
    if (error) {
      console.error(error instanceof SetupError ? error.message : error);
    }
    for (const { value: service } of await Promise.allSettled(
      servicePromises,
    )) {
      await service?.stop();
    }
    process.exit(error ? 1 : 0);
  };

  STOP_SIGNALS.forEach(signal => process.on(signal, () => stopAndExit()));
  if (process.env.npm_lifecycle_event) {
    watchNpmShell(stopAndExit);
  }
  await startServices(trackService).catch(stopAndExit);
};
