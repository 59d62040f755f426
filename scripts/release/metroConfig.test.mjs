import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import metroConfig from '../../metro.config.js';
import { PROJECT_ROOT } from './project.mjs';

const isBlocked = filePath =>
  metroConfig.resolver.blockList.some(pattern =>
    pattern.test(path.join(PROJECT_ROOT, filePath)),
  );

for (const filePath of [
  '.env',
  '.env.production',
  'dev/certs/ca.pem',
  'server/.env',
  'server/node_modules/pg/package.json',
]) {
  test(`Metro blocks ${filePath}`, () => {
    assert.equal(isBlocked(filePath), true);
  });
}

test('Metro blocks a directory name only at the project root', () => {
  assert.equal(isBlocked('node_modules/a/server/node_modules/b.js'), false);
});
