import { queryRecords } from '../../database/recordMapping.js';

export const SUBMISSIONS_WITH_FARM = `
  SELECT submissions.*, farms.name AS farm_name, grower_code
  FROM submissions JOIN farms ON farms.id = submissions.farm_id`;

/** Finds a submission with its farm's name and grower code. */
export async function findSubmission(client, submissionId) {
  const [submission] = await queryRecords(
    client,
    `${SUBMISSIONS_WITH_FARM} WHERE submissions.id = $1`,
    [submissionId],
  );
  return submission;
}

/** Finds the current state of a submission's batch. */
export async function findBatchOfSubmission(client, { farmId, batchId }) {
  const [batch] = await queryRecords(
    client,
    `SELECT events, submissions.id AS latest_submission_id
     FROM batches JOIN submissions ON submissions.farm_id = batches.farm_id
       AND batch_id = batches.id AND submission_number = submission_count
     WHERE batches.farm_id = $1 AND batches.id = $2`,
    [farmId, batchId],
  );
  return batch;
}

/** Lists a frozen manifest by bin code. `isOut` means that the bin is still in the batch. */
export function listManifestLines(client, { id, farmId, batchId }) {
  return queryRecords(
    client,
    `SELECT *, EXISTS (SELECT FROM bins WHERE farm_id = $2 AND id = bin_id AND batch_id = $3) AS is_out
     FROM submission_bins WHERE submission_id = $1 ORDER BY length(code), code`,
    [id, farmId, batchId],
  );
}
