import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { probePort } from './loopback.mjs';
import { resolveProjectPath } from './paths.mjs';
import { SetupError } from './SetupError.mjs';

const ENV_PATH = resolveProjectPath('.env');
const MAX_PORT = 65535;
const DEFAULTS = {
  API_PORT: '8443',
  DATABASE_URL: 'postgres:///cassis_dev',
  DEV_HOST: 'localhost',
  METRO_PORT: '8081',
  PREVIEW_PORT: '3000',
};

const fileSettings = existsSync(ENV_PATH)
  ? parseEnv(readFileSync(ENV_PATH, 'utf8'))
  : {};

/** Returns setting `name` from the environment, else `.env`, else its default. */
export const readSetting = name =>
  process.env[name] || fileSettings[name] || DEFAULTS[name];

/**
 * Returns the ports in the settings `names`, in order.
 *
 * @throws {SetupError} If a port is invalid, repeated or cannot be bound.
 */
export const readFreePorts = async names => {
  const ports = [];
  for (const name of names) {
    const value = readSetting(name);
    const port = Number(value);
    if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
      throw new SetupError(
        `${name} must be an integer from 1 to ${MAX_PORT}, received "${value}".`,
      );
    }
    if (ports.includes(port)) {
      throw new SetupError(
        `${names[ports.indexOf(port)]} and ${name} are both ${port}: set ${name} to another port.`,
      );
    }
    await probePort(port).catch(({ code }) => {
      throw new SetupError(
        code === 'EADDRINUSE'
          ? `Port ${port} is in use: stop the process that holds it, or set ${name} to a free port.`
          : `Port ${port} cannot be bound (${code}): set ${name} to another port.`,
      );
    });
    ports.push(port);
  }
  return ports;
};
