import { randomUUID } from 'node:crypto';
import { insertBinTypes, insertFarms } from '../../dev/runner/seedDatabase.mjs';
import { HARVEST_FARM } from '../../dev/seed/reference.js';
import { phoneTest } from './phoneTest.js';
import { runWithStack } from './stack.js';

export { expect } from '@playwright/test';

const ROLES = ['grower', 'logistics', 'harvester'];

let farmCount = 0;

const createFarm = async pool => {
  farmCount += 1;
  const farm = {
    id: randomUUID(),
    name: `Test Farm ${farmCount}`,
    growerCode: `GR-${farmCount}`,
  };
  const accounts = ROLES.map(role => ({
    ...HARVEST_FARM[role],
    id: randomUUID(),
    username: `${role}.${farmCount}`,
    farmId: farm.id,
    farmName: farm.name,
  }));
  await insertFarms(pool, { farms: [farm], accounts });
  const [grower, logistics, harvester] = accounts;
  return { ...farm, grower, logistics, harvester };
};

/** Each test has its own database, with only `stack.staffAccount` in it. */
export const testOnEmptyDatabase = phoneTest.extend({
  // Playwright requires a destructuring pattern as the first parameter.
  stack: ({}, provide) => runWithStack(provide),
  baseURL: ({ stack }, provide) => provide(stack.url),

  /** A second tab at desktop size, signed in to the back office. */
  officePage: async ({ context, stack }, provide) => {
    const page = await context.newPage();
    await page.goto('/office');
    await page.getByLabel('Username').fill(stack.staffAccount.username);
    await page.getByLabel('Password').fill(stack.staffAccount.password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByRole('button', { name: 'Sign out' }).waitFor();
    await provide(page);
  },
});

/** Tests share a worker's stack and bin types. Each has its own empty `farm`. */
export const test = testOnEmptyDatabase.extend({
  workerStack: [
    ({}, provide) =>
      runWithStack(async stack => {
        await insertBinTypes(stack.pool);
        await provide(stack);
      }),
    { scope: 'worker' },
  ],
  stack: ({ workerStack }, provide) => provide(workerStack),
  farm: async ({ stack }, provide) => provide(await createFarm(stack.pool)),
});
