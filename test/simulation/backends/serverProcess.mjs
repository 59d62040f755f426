import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ENTRY_URL = new URL('../../../server/src/index.js', import.meta.url);

const readPort = child =>
  new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"server listening"')) {
        resolve(JSON.parse(line).port);
      }
    });
    child.on('exit', exitCode =>
      reject(new Error(`The server exited with exitCode ${exitCode}`)),
    );
  });

/** Runs the real server as a child process with the environment `variables`. */
export const startServerProcess = async variables => {
  const child = spawn(process.execPath, [fileURLToPath(ENTRY_URL)], {
    env: { ...process.env, ...variables, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  return {
    pid: child.pid,
    url: `https://${variables.HOST}:${await readPort(child)}`,
    kill: () => {
      child.kill('SIGKILL');
      return exit;
    },
  };
};
