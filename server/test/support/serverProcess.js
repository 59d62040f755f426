import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the server as a child process that ends with the test. */
export function spawnServer(
  testContext,
  variables,
  [command, ...args] = [process.execPath, 'src/index.js'],
) {
  const child = spawn(command, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, LOG_LEVEL: 'info', ...variables },
  });
  testContext.after(() => child.kill('SIGKILL'));
  const logLines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]);

  return {
    sendSignal: signal => child.kill(signal),
    async waitForLogEntry(message) {
      for (;;) {
        const { done, value } = await logLines.next();
        if (done) {
          throw new Error(`The server exited without logging "${message}"`);
        }
        const entry = JSON.parse(value);
        if (entry.msg === message) {
          return entry;
        }
      }
    },
    async waitForExit() {
      const [[exitCode], stderr] = await exit;
      return { exitCode, stderr };
    },
  };
}
