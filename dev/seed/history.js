import { SEED_BATCHES } from './batches.js';
import { createBatchSteps } from './batchSteps.js';
import { SEED_BINS } from './bins.js';
import { createSeedId, EMPTY_FARM, HARVEST_FARM } from './reference.js';
import { createOperation, createPushStep } from './steps.js';
import { getSeedTimestamp } from './timestamps.js';

const REGISTRATION_START_HOUR = 9;
const BINS_PER_HOUR = 40;

const REGISTRATIONS = [
  { daysAgo: 14, user: HARVEST_FARM.grower, bins: SEED_BINS.slice(0, 96) },
  { daysAgo: 13, user: HARVEST_FARM.logistics, bins: SEED_BINS.slice(96, 192) },
  { daysAgo: 4, user: HARVEST_FARM.harvester, bins: SEED_BINS.slice(192) },
  // A tag conflict: the other farm received B-000096 and tries to register it.
  {
    daysAgo: 0,
    user: EMPTY_FARM.grower,
    bins: [{ ...SEED_BINS[95], id: createSeedId('conflicting bin') }],
    expectedReason: 'duplicate_tag',
  },
];

const createRegistrationStep = ({ daysAgo, bins, ...push }, nowMs) => {
  const getTime = binIndex =>
    getSeedTimestamp(
      nowMs,
      daysAgo,
      REGISTRATION_START_HOUR + binIndex / BINS_PER_HOUR,
    );
  return createPushStep({
    ...push,
    occurredAt: getTime(bins.length),
    operations: bins.map(({ id, ...fields }, index) =>
      createOperation('bin', id, { ...fields, updatedAt: getTime(index) }),
    ),
  });
};

/**
 * Returns the harvest's transactions up to `nowMs`, oldest first. The fake API
 * and PostgreSQL are both seeded by applying them.
 *
 * @returns {import('./steps.js').SeedStep[]}
 */
export const createSeedHistory = nowMs =>
  [
    ...REGISTRATIONS.map(entry => createRegistrationStep(entry, nowMs)),
    ...SEED_BATCHES.flatMap(batch => createBatchSteps(batch, nowMs)),
  ].sort((first, second) => first.occurredAt.localeCompare(second.occurredAt));
