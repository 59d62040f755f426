import { parseArgs } from 'node:util';
import { requireAppModule } from './requireAppModule.mjs';

const { createMemoryBackend } = requireAppModule('./backends/memoryBackend');
const { checkSeed } = requireAppModule('./checkSeed');
const { createStatistics } = requireAppModule('./statistics');

const { values } = parseArgs({
  options: {
    backend: { type: 'string', default: 'memory' },
    'first-seed': { type: 'string', default: '1' },
    'seed-count': { type: 'string', default: '1000' },
    shrink: { type: 'boolean', default: false },
  },
});

const readPositiveInteger = name => {
  if (!/^[1-9]\d*$/.test(values[name])) {
    throw new Error(
      `--${name} must be a positive integer, received ${values[name]}`,
    );
  }
  return Number(values[name]);
};

const startEnvironment = async () => {
  if (values.backend === 'memory') {
    return { createBackend: createMemoryBackend };
  }
  if (values.backend === 'postgres') {
    const module = await import('./backends/postgresBackend.mjs');
    return module.startPostgresEnvironment();
  }
  throw new Error(
    `--backend must be memory or postgres, received ${values.backend}`,
  );
};

const firstSeed = readPositiveInteger('first-seed');
const seedCount = readPositiveInteger('seed-count');
const statistics = createStatistics();
const environment = await startEnvironment();
const options = { ...environment, statistics, shouldShrink: values.shrink };

let isInterrupted = false;
process.on('SIGINT', () => {
  isInterrupted = true;
  process.exitCode = 1;
});

const lastSeed = firstSeed + seedCount - 1;
for (let seed = firstSeed; seed <= lastSeed && !isInterrupted; seed += 1) {
  try {
    await checkSeed(seed, options);
    statistics.increment('seed passed');
  } catch (error) {
    console.error(`Seed ${seed} failed:`, values.shrink ? error : error.cause);
    statistics.increment('seed failed');
    process.exitCode = 1;
  }
}
await environment.stop?.();

for (const name of Object.keys(statistics.counts).sort()) {
  console.log(`${String(statistics.counts[name]).padStart(9)}  ${name}`);
}
