import { insertRecords } from '../database/recordMapping.js';

function getSubmissionKey({ farmId, batchId, submissionNumber }) {
  return `${farmId}/${batchId}/${submissionNumber}`;
}

/** Inserts frozen manifests with their bin lines. */
export async function saveSubmissions(client, manifests) {
  const submissions = await insertRecords(
    client,
    'submissions',
    manifests.map(({ bins, ...submission }) => submission),
    { returning: ['id', 'farm_id', 'batch_id', 'submission_number'] },
  );
  const idByKey = new Map(
    submissions.map(submission => [
      getSubmissionKey(submission),
      submission.id,
    ]),
  );
  const lines = manifests.flatMap(manifest =>
    manifest.bins.map((bin, index) => ({
      submissionId: idByKey.get(getSubmissionKey(manifest)),
      lineNumber: index + 1,
      ...bin,
    })),
  );
  await insertRecords(client, 'submission_bins', lines);
}

/** Records accept and reject decisions on their submissions. */
export async function saveDecisions(client, decisions) {
  if (decisions.length === 0) {
    return;
  }
  await client.query(
    `UPDATE submissions
     SET status = decision.status, reject_reason = "rejectReason",
       decided_at = "decidedAt", decided_by_name = "decidedByName"
     FROM json_to_recordset($1) AS decision(
       "farmId" uuid, "batchId" uuid, "submissionNumber" integer, status text,
       "rejectReason" text, "decidedAt" timestamptz, "decidedByName" text)
     WHERE (farm_id, batch_id, submission_number) = ("farmId", "batchId", "submissionNumber")`,
    [JSON.stringify(decisions)],
  );
}

/**
 * Adds each batch's omitted bins to its latest submission, which keeps them
 * after a reopen or another submit has changed the batch's own list.
 */
export async function saveOmittedBins(client, batches) {
  const omissions = batches.filter(batch => batch.omittedBinIds.length > 0);
  if (omissions.length === 0) {
    return;
  }
  await client.query(
    `UPDATE submissions
     SET omitted_bin_ids = ARRAY(SELECT DISTINCT unnest(omitted_bin_ids || "omittedBinIds"))
     FROM json_to_recordset($1) AS batch(
       "farmId" uuid, id uuid, "submissionCount" integer, "omittedBinIds" uuid[])
     WHERE (farm_id, batch_id, submission_number) = ("farmId", batch.id, "submissionCount")`,
    [JSON.stringify(omissions)],
  );
}
