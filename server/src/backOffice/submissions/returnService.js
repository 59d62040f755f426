import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { changeFarmData } from '../../farmData/changeFarmData.js';
import { returnBins, transferBin } from '../../sync/rules/index.js';
import { farmIdSchema, requireActiveFarm } from '../farms/farmService.js';
import { createConflictError } from '../http/errors.js';
import { formatCount } from '../http/formatters.js';
import { parseForm } from '../http/validation.js';
import { auditSubmission, getSubmission } from './submissionService.js';

const SELECTION_MESSAGE = 'Tick at least one bin in the manifest.';

const returnSchema = z
  .object({
    farmId: farmIdSchema,
    selection: z.enum(['all', 'ticked'], 'Choose which bins to return.'),
    binIds: z.preprocess(
      value => [value ?? []].flat(),
      z.array(z.guid(SELECTION_MESSAGE)),
    ),
  })
  .refine(form => form.selection === 'all' || form.binIds.length > 0, {
    path: ['binIds'],
    error: SELECTION_MESSAGE,
  });

/**
 * Returns all or the ticked bins of an accepted submission to `form.farmId`.
 * Another farm gets new records, and the old ones are retired.
 */
export async function returnSubmissionBins(context, submissionId, form) {
  const { pool, actor } = context;
  const submission = await getSubmission(pool, submissionId);
  const { farmId, selection, binIds } = parseForm(returnSchema, form);
  if (submission.status !== 'accepted') {
    throw createConflictError(
      'Only the bins of an accepted batch can be returned.',
    );
  }
  const { batchId } = submission;
  const scopes = [{ farmId: submission.farmId, batchIds: [batchId] }];
  let { farmName } = submission;
  if (farmId !== submission.farmId) {
    farmName = (await requireActiveFarm(pool, farmId)).name;
    scopes.push({ farmId });
  }

  return changeFarmData(pool, scopes, async ([source, target], client) => {
    const result = returnBins(source, {
      batchId,
      actor,
      binIds: selection === 'ticked' ? binIds : undefined,
    });
    if (result.status !== 'ok') {
      throw createConflictError(
        'Some of those bins have already been returned. Nothing was changed.',
      );
    }
    if (target) {
      for (const binId of result.binIds) {
        transferBin(source, target, { binId, newBinId: randomUUID(), actor });
      }
    }
    const summary = `${formatCount(result.binIds.length, 'bin')} returned to ${farmName}`;
    const codes = result.binIds.map(binId => source.bins.get(binId).code);
    const path = await auditSubmission(client, context, submission, {
      action: 'Returned bins of batch',
      detail: `${summary}: ${codes.join(', ')}`,
    });
    return { path, notice: `${summary}.` };
  });
}
