import { z } from 'zod';
import { withTransaction } from '../../database/transaction.js';
import { insertAuditEntry } from '../audit/auditRepository.js';
import { findBinsByIds } from '../bins/binRepository.js';
import { createConflictError, requireFound } from '../http/errors.js';
import { parseParameters, uuidSchema } from '../http/validation.js';
import { getTagConflictsOfBins } from '../tagConflicts/tagConflictService.js';
import { explainUnavailableBin } from './binExplanations.js';
import {
  findRefusedSubmit,
  lockOpenRefusal,
  resolveRefusal,
} from './refusalRepository.js';

const refusalKeySchema = z.object({ farmId: uuidSchema, id: uuidSchema });

/** Parses the `{farmId, id}` that identify a refused operation in a URL path. */
export function parseRefusalKey(pathParameters) {
  return parseParameters(refusalKeySchema, pathParameters);
}

/** Returns a refused submit with one of its `lines` for each bin of the load. */
export async function getRefusal(pool, key) {
  const refusal = requireFound(await findRefusedSubmit(pool, key));
  const { farmId, listedBinIds, unavailableBinIds } = refusal;
  const binIds = listedBinIds.filter(
    binId => uuidSchema.safeParse(binId).success,
  );
  const [bins, tagConflicts] = await Promise.all([
    findBinsByIds(pool, farmId, binIds),
    getTagConflictsOfBins(pool, farmId, binIds),
  ]);
  const lines = binIds.map(binId => {
    const line = {
      bin: bins.find(bin => bin.id === binId),
      tagConflict: tagConflicts.find(
        conflict => conflict.refusedBinId === binId,
      ),
    };
    return unavailableBinIds.includes(binId)
      ? { ...line, ...explainUnavailableBin(line) }
      : line;
  });
  return { ...refusal, binCount: listedBinIds.length, lines };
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
