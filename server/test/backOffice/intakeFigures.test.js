import { test } from 'node:test';
import { useTestServer } from '../support/testServer.js';
import { assertShows } from './pageAssertions.js';
import {
  setSubmissionTime,
  setUpFarm,
  setUpLoad,
  submitLoad,
} from './scenarios.js';

const HOUR_MS = 60 * 60 * 1000;
// A zone where it is now about 06:00 or 18:00: never UTC, and far from midnight.
const startTime = new Date();
const localHour = startTime.getUTCHours() === 6 ? 18 : 6;
const hoursBehindUtc = ((startTime.getUTCHours() - localHour + 36) % 24) - 12;
const localMidnightMs =
  new Date(startTime).setUTCMinutes(0, 0, 0) - localHour * HOUR_MS;

const server = useTestServer({
  PROCESSOR_TIME_ZONE: `Etc/GMT${hoursBehindUtc > 0 ? '+' : ''}${hoursBehindUtc}`,
});

test("starts today's figures at midnight in the processor's time zone", async () => {
  const { office, farm } = await setUpFarm(server);
  for (const [binCount, decidedAtMs] of [
    [2, localMidnightMs - 1],
    [3, localMidnightMs],
  ]) {
    const { batch, path } = await submitLoad(server, farm, { binCount });
    await office.submit(`${path}/accept`);
    await setSubmissionTime(server, batch, 'decided_at', new Date(decidedAtMs));
  }

  const page = await office.open('/intake');

  assertShows(page, `Accepted today 1 batch 3 bins · ${farm.name}`);
  assertShows(page, 'Fruit in today 0.9 t');
});

test('counts a batch from an earlier day that still awaits a decision', async () => {
  const { office, batch } = await setUpLoad(server, { binCount: 4 });
  await setSubmissionTime(server, batch, 'confirmed_at', '2020-07-01T08:00Z');

  assertShows(
    await office.open('/intake'),
    'Awaiting a decision 1 batch 4 bins · 1.2 t estimated',
  );
});
