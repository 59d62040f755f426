import { existsSync, readFileSync } from 'node:fs';
import { resolveProjectPath } from './paths.mjs';
import { SetupError } from './SetupError.mjs';

/** @throws {SetupError} Unless every dependency of the server is installed. */
export const assertServerPackagesInstalled = () => {
  const { dependencies } = JSON.parse(
    readFileSync(resolveProjectPath('server/package.json'), 'utf8'),
  );
  const isInstalled = packageName =>
    existsSync(resolveProjectPath('server/node_modules', packageName));
  if (!Object.keys(dependencies).every(isInstalled)) {
    throw new SetupError(
      'Server packages are missing: run "npm ci --prefix server".',
    );
  }
};
