import { z } from 'zod';
import { withTransaction } from '../../database/transaction.js';
import { insertAuditEntry } from '../audit/auditRepository.js';
import { findBinsByIds } from '../bins/binRepository.js';
import { createConflictError, requireFound } from '../http/errors.js';
import { parseParameters, uuidSchema } from '../http/validation.js';
import { explainRefusal } from './explanations.js';
import {
  findRefusedSubmit,
  listRefusedSubmits,
  lockOpenRefusal,
  resolveRefusal,
} from './refusalRepository.js';

const refusalKeySchema = z.object({ farmId: uuidSchema, id: uuidSchema });

function addExplanation(refusal) {
  return { ...refusal, ...explainRefusal(refusal.reason) };
}

/** Parses the `{farmId, id}` that identify a refused operation in a URL path. */
export function parseRefusalKey(pathParameters) {
  return parseParameters(refusalKeySchema, pathParameters);
}

/** Reads a page of open refused submits, each with its cause and remedy. */
export async function getRefusalPage(pool, search, cursors) {
  const page = await listRefusedSubmits(pool, search, cursors);
  return { ...page, rows: page.rows.map(addExplanation) };
}

/** Returns a refused submit with its cause, its remedy and the bins that blocked it. */
export async function getRefusal(pool, key) {
  const refusal = requireFound(await findRefusedSubmit(pool, key));
  const { farmId, unavailableBinIds } = refusal;
  const unavailableBins = await findBinsByIds(pool, farmId, unavailableBinIds);
  return { ...addExplanation(refusal), unavailableBins };
}

/** Takes a refused submit off the Intake list. */
export function dismissRefusal(context, key) {
  return withTransaction(context.pool, async client => {
    const refusal = requireFound(await findRefusedSubmit(client, key));
    if (!(await lockOpenRefusal(client, key))) {
      throw createConflictError('This submission has already been dealt with.');
    }
    await resolveRefusal(client, key, context.actor, 'dismissed');
    await insertAuditEntry(client, context, {
      action: 'Dismissed refused submission',
      subject: refusal.fruitDispatchNumber,
      detail: refusal.farmName,
      path: `/office/intake/refusals/${key.farmId}/${key.id}`,
    });
    return {
      path: '/office/intake?tab=refused',
      notice: `Dismissed ${refusal.fruitDispatchNumber}.`,
    };
  });
}
