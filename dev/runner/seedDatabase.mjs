import { hashPassword } from '../../server/src/auth/passwords.js';
import { createStaffAccount } from '../../server/src/backOffice/staff/staffService.js';
import { insertRecords } from '../../server/src/database/recordMapping.js';
import { changeFarmData } from '../../server/src/farmData/changeFarmData.js';
import { createSeedHistory } from '../seed/history.js';
import { SEED_REFERENCE } from '../seed/reference.js';

const toAccountRecord = async ({ password, farmName, ...account }) => ({
  ...account,
  passwordHash: await hashPassword(password),
});

/** Inserts `farms` and their `accounts`, which have plain-text passwords. */
export const insertFarms = async (pool, { farms, accounts }) => {
  const accountRecords = await Promise.all(accounts.map(toAccountRecord));
  await insertRecords(pool, 'farms', farms);
  await insertRecords(pool, 'accounts', accountRecords);
};

/** Inserts the seed's four bin types. */
export const insertBinTypes = pool =>
  insertRecords(pool, 'bin_types', SEED_REFERENCE.binTypes);

/** Inserts the seed's staff account. */
export const insertStaffAccount = pool =>
  createStaffAccount(pool, {
    ...SEED_REFERENCE.staffAccount,
    jobTitle: 'Intake supervisor',
  });

/** Writes the seed's bin types, farms and harvest history. */
export const insertHarvest = async pool => {
  await insertBinTypes(pool);
  await insertFarms(pool, SEED_REFERENCE);
  for (const { occurredAt, scope, apply } of createSeedHistory(Date.now())) {
    await changeFarmData(pool, [scope], ([farmState]) => {
      farmState.now = occurredAt;
      apply(farmState);
    });
  }
};

/** Writes the whole seed into an empty, migrated database. */
export const seedDatabase = async pool => {
  await insertStaffAccount(pool);
  await insertHarvest(pool);
};
