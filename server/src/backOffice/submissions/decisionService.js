import { z } from 'zod';
import { changeFarmData } from '../../farmData/changeFarmData.js';
import {
  acceptBatch,
  rejectBatch,
  returnBins,
} from '../../sync/rules/index.js';
import { createConflictError } from '../http/errors.js';
import { formatCount } from '../http/formatters.js';
import { defineRequiredText, parseForm } from '../http/validation.js';
import { auditSubmission, getSubmission } from './submissionService.js';

export const REJECTION_CATEGORIES = ['Bin count', 'Quality', 'Paperwork'];

const rejectionSchema = z.object({
  category: z
    .enum(REJECTION_CATEGORIES, 'Choose a listed kind of problem.')
    .optional(),
  reason: defineRequiredText('reason', 300),
});

// `applyRules(state, decision)` returns a rule result, plus `detail` if it is ok.
async function decideSubmission(context, submissionId, verb, applyRules) {
  const { pool, actor } = context;
  const submission = await getSubmission(pool, submissionId);
  const { farmId, batchId, submissionNumber } = submission;
  const scopes = [{ farmId, batchIds: [batchId] }];

  return changeFarmData(pool, scopes, async ([state], client) => {
    const { status, detail } = applyRules(state, {
      batchId,
      submissionNumber,
      actor,
    });
    if (status !== 'ok') {
      const current = await getSubmission(client, submissionId);
      throw createConflictError(
        `${current.decidedByName} has already ${current.status} this batch. Your decision was not saved.`,
      );
    }
    const path = await auditSubmission(client, context, submission, {
      action: `${verb} batch`,
      detail,
    });
    return {
      path,
      notice: `${verb} ${submission.fruitDispatchNumber}. ${detail}`,
    };
  });
}

/** Accepts a submission and, if `form.returnBins` is ticked, returns its bins. */
export function acceptSubmission(context, submissionId, form) {
  return decideSubmission(
    context,
    submissionId,
    'Accepted',
    (state, decision) => {
      const result = acceptBatch(state, decision);
      if (result.status !== 'ok' || !form.returnBins) {
        return { ...result, detail: 'No bins returned yet.' };
      }
      // If every bin has been retired or moved, the rule refuses with no binIds.
      const { binIds } = returnBins(state, decision);
      return {
        ...result,
        detail: `${formatCount(binIds.length, 'bin')} returned to the farm.`,
      };
    },
  );
}

/** Rejects a submission. The farm sees the reason, prefixed by its category if any. */
export function rejectSubmission(context, submissionId, form) {
  const fields = parseForm(rejectionSchema, form);
  const reason = fields.category
    ? `${fields.category}: ${fields.reason}`
    : fields.reason;
  return decideSubmission(
    context,
    submissionId,
    'Rejected',
    (state, decision) => ({
      ...rejectBatch(state, { ...decision, reason }),
      detail: reason,
    }),
  );
}
