import { insertAuditEntry } from '../audit/auditRepository.js';
import { findBinsByIds } from '../bins/binRepository.js';
import { listFarmOptions } from '../farms/farmRepository.js';
import { requireFound } from '../http/errors.js';
import {
  findBatchOfSubmission,
  findSubmission,
  listManifestLines,
} from './submissionRepository.js';

function summarizeBinTypes(lines) {
  const countByName = new Map();
  for (const { binTypeName } of lines) {
    countByName.set(binTypeName, (countByName.get(binTypeName) ?? 0) + 1);
  }
  return [...countByName]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([name, count]) => `${count} × ${name}`)
    .join(' · ');
}

/** Returns a submission, or throws a 404 PageError. */
export async function getSubmission(client, submissionId) {
  return requireFound(await findSubmission(client, submissionId));
}

/** Returns a submission with its manifest, its batch's timeline and the bins left off. */
export async function getSubmissionDetails(pool, submissionId) {
  const submission = await getSubmission(pool, submissionId);
  const batch = await findBatchOfSubmission(pool, submission);
  const lines = await listManifestLines(pool, submission);
  const outCount =
    submission.status === 'accepted'
      ? lines.filter(line => line.isOut).length
      : 0;
  return {
    submission,
    batch,
    lines,
    outCount,
    binTypeSummary: summarizeBinTypes(lines),
    omittedBins: await findBinsByIds(
      pool,
      submission.farmId,
      submission.omittedBinIds,
    ),
    farmOptions: outCount > 0 ? await listFarmOptions(pool) : [],
  };
}

/** Audits a change to a submission and returns the URL path of its page. */
export async function auditSubmission(
  client,
  context,
  submission,
  { action, detail },
) {
  const path = `/office/intake/submissions/${submission.id}`;
  const subject = submission.fruitDispatchNumber;
  await insertAuditEntry(client, context, { action, subject, detail, path });
  return path;
}
