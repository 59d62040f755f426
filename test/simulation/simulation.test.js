import { createMemoryBackend } from './backends/memoryBackend';
import { checkSeed } from './checkSeed';
import { createStatistics } from './statistics';

const SEEDS = Array.from({ length: 50 }, (_, index) => index + 1);
const REFUSAL_REASONS = [
  'batch_not_draft',
  'batch_not_empty',
  'batch_not_found',
  'batch_not_rejected',
  'bin_not_found',
  'bin_not_registered',
  'bins_unavailable',
  'duplicate_dispatch_number',
  'duplicate_tag',
  'forbidden',
  'superseded',
];

const statistics = createStatistics();

test.each(SEEDS)(
  'every device matches the server and the promises hold for seed %i',
  seed => checkSeed(seed, { createBackend: createMemoryBackend, statistics }),
);

test('the seeds above reach every refusal reason', () => {
  const counterNames = Object.keys(statistics.counts);

  const missingReasons = REFUSAL_REASONS.filter(
    reason => !counterNames.some(name => name.startsWith(`result ${reason} `)),
  );

  expect(missingReasons).toEqual([]);
});
