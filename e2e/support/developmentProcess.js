import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { probePort } from '../../dev/runner/loopback.mjs';
import { resolveProjectPath } from '../../dev/runner/paths.mjs';

const READY_MESSAGE = 'Cassis is running';

/**
 * Runs `npm run dev` on free ports with `settings` in its environment.
 * Resolves when it is ready or has exited.
 */
export const startDevelopmentProcess = async settings => {
  const [apiPort, metroPort, previewPort] = await Promise.all(
    [0, 0, 0].map(probePort),
  );
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: resolveProjectPath(),
    env: {
      ...process.env,
      API_PORT: apiPort,
      METRO_PORT: metroPort,
      PREVIEW_PORT: previewPort,
      DEV_HOST: 'localhost',
      ...settings,
    },
  });
  // 'close' follows the exit of every descendant, since they share the pipes.
  const closed = once(child, 'close');

  let output = '';
  const ready = new Promise(resolve => {
    const handleData = chunk => {
      output += chunk;
      if (output.includes(READY_MESSAGE)) {
        resolve();
      }
    };
    child.stdout.on('data', handleData);
    child.stderr.on('data', handleData);
  });
  await Promise.race([ready, closed]);

  return {
    apiPort,
    metroPort,
    previewPort,
    output,
    exitCode: child.exitCode,
    async stop() {
      child.kill('SIGTERM');
      await closed;
    },
  };
};
