import { v5 as createNameBasedUuid } from 'uuid';
import logins from '../accounts.json' with { type: 'json' };

const ID_NAMESPACE = '5f0c6a52-6f0e-4c57-9a3b-7d1e2c8b4a90';

/** Returns the same UUID for the same `name` on every run. */
export const createSeedId = name => createNameBasedUuid(name, ID_NAMESPACE);

const farms = [
  { name: 'Whitlow Bank Farm', growerCode: 'GR-0417' },
  { name: 'Orleton Court', growerCode: 'GR-0233' },
].map(farm => ({ id: createSeedId(farm.growerCode), ...farm }));

const binTypes = [
  { name: 'Standard 300 kg', capacityKg: 300 },
  { name: 'Large 400 kg', capacityKg: 400 },
  { name: 'Half 150 kg', capacityKg: 150 },
  { name: 'Timber 350 kg', capacityKg: 350 },
].map(binType => ({
  id: createSeedId(binType.name),
  ...binType,
  active: true,
}));

const toDisplayName = username =>
  username.replace('.', ' ').replace(/\b\w/g, letter => letter.toUpperCase());

const allAccounts = logins.map(({ growerCode, ...login }) => {
  const farm = farms.find(candidate => candidate.growerCode === growerCode);
  return {
    ...login,
    id: createSeedId(login.username),
    displayName: toDisplayName(login.username),
    farmId: farm?.id,
    farmName: farm?.name,
  };
});

/** The seed's farms, bin types, farm accounts and staff account. */
export const SEED_REFERENCE = {
  farms,
  binTypes,
  accounts: allAccounts.filter(({ role }) => role !== 'staff'),
  staffAccount: allAccounts.find(({ role }) => role === 'staff'),
};

const addAccountsByRole = farm => ({
  ...farm,
  ...Object.fromEntries(
    allAccounts
      .filter(account => account.farmId === farm.id)
      .map(account => [account.role, account]),
  ),
});

/** Each farm with its `grower`, `logistics` and `harvester` account. */
export const [HARVEST_FARM, EMPTY_FARM] = farms.map(addAccountsByRole);
