import * as operations from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { signInStaff } from './officeClient.js';

/** Returns a signed-in `office` client and a new `farm`. */
export async function setUpFarm(server) {
  return {
    office: await signInStaff(server),
    farm: await createTestFarm(server),
  };
}

/** Returns the back-office path of a batch's latest submission. */
export async function getSubmissionPath(server, batch) {
  const { rows } = await server.pool.query(
    'SELECT max(id) AS id FROM submissions WHERE batch_id = $1',
    [batch.id],
  );
  return `/intake/submissions/${rows[0].id}`;
}

/** Registers bins and submits them. Returns the `bins`, the `batch` and its page's `path`. */
export async function submitLoad(
  server,
  farm,
  { binCount = 2, ...details } = {},
) {
  const bins = await farm.registerBins(binCount);
  const batch = await farm.submitBins(bins, details);
  return { bins, batch, path: await getSubmissionPath(server, batch) };
}

/** Combines `setUpFarm` and `submitLoad`. */
export async function setUpLoad(server, details) {
  const { office, farm } = await setUpFarm(server);
  return { office, farm, ...(await submitLoad(server, farm, details)) };
}

/** Sets up a load that is rejected, then submitted without its second bin. `path` is the first submission's. */
export async function setUpResubmittedLoad(server) {
  const load = await setUpLoad(server);
  const { office, farm, batch, bins, path } = load;
  await office.submit(`${path}/reject`, { reason: 'One bin is missing.' });
  await farm.grower.push([
    operations.reopenBatch(batch.id),
    operations.submitBatch(batch.id, [bins[0].id]),
  ]);
  return load;
}

/** Sets one timestamp column of a batch's submissions. */
export async function setSubmissionTime(server, batch, column, timestamp) {
  await server.pool.query(
    `UPDATE submissions SET ${column} = $2 WHERE batch_id = $1`,
    [batch.id, timestamp],
  );
}

/** Returns the bins that a farm's devices receive, by code. */
export async function pullBins(farm, since) {
  const { bins } = await farm.grower.pull(since);
  return bins.toSorted((left, right) => left.code.localeCompare(right.code));
}

/** Returns the status of each of a farm's bins, by code. */
export async function pullBinStatuses(farm) {
  return (await pullBins(farm)).map(bin =>
    bin.deleted ? 'deleted' : bin.status,
  );
}

/** Returns what stays the same when a bin changes farm. */
export function getBinIdentity({ code, tagA, tagB, binTypeId }) {
  return { code, tagA, tagB, binTypeId };
}
