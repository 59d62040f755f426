import { randomUUID } from 'node:crypto';
import { changeFarmData } from '../../farmData/changeFarmData.js';
import { withTransaction } from '../../database/transaction.js';
import { retireBin, transferBin } from '../../sync/rules/index.js';
import { insertAuditEntry } from '../audit/auditRepository.js';
import { requireActiveFarm } from '../farms/farmService.js';
import { createConflictError } from '../http/errors.js';
import { isFormStale } from '../http/originalValues.js';
import {
  lockOpenRefusal,
  resolveRefusal,
} from '../refusals/refusalRepository.js';
import { getTagConflict } from './tagConflictService.js';

/** A bin is moved or retired only while these are as the page displayed them. */
export const BIN_LOCATION_FIELDS = ['status', 'batchId', 'submissionId'];

const LIST_PATH = '/office/tag-conflicts';

function createStaleError() {
  return createConflictError(
    'This conflict has changed since you opened the page. Nothing was saved.',
  );
}

function getConflictPath({ farmId, id }) {
  return `${LIST_PATH}/${farmId}/${id}`;
}

async function lockTagConflict(client, key) {
  await lockOpenRefusal(client, key);
  const conflict = await getTagConflict(client, key);
  if (!conflict.isOpen) {
    throw createStaleError();
  }
  return conflict;
}

function getConflictBin(conflict, binId) {
  const bin = conflict.bins.find(candidate => candidate.id === binId);
  if (!bin) {
    throw createStaleError();
  }
  return bin;
}

// `applyRule` receives the `states` of the bin's farm and, if it differs, of the scanning farm.
async function changeConflictBin(context, key, form, applyRule) {
  const { binId } = form;
  const { farmId } = getConflictBin(
    await getTagConflict(context.pool, key),
    binId,
  );
  const scopes = [{ farmId, binIds: [binId] }];
  if (farmId !== key.farmId) {
    scopes.push({ farmId: key.farmId });
  }
  return changeFarmData(context.pool, scopes, async (states, client) => {
    const conflict = await lockTagConflict(client, key);
    const bin = getConflictBin(conflict, binId);
    if (isFormStale(form, bin, BIN_LOCATION_FIELDS)) {
      throw createConflictError(
        `${bin.code} has changed since you opened the page. Nothing was saved. Check where it is now.`,
      );
    }
    const { resolution, action, detail, notice } = await applyRule({
      client,
      states,
      conflict,
      bin,
    });
    const path = getConflictPath(key);
    await insertAuditEntry(client, context, {
      action,
      subject: bin.code,
      detail,
      path,
    });
    if (conflict.bins.length > 1) {
      return {
        path,
        notice: `${action} ${bin.code}. Another bin still holds the other tag.`,
      };
    }
    await resolveRefusal(client, key, context.actor, resolution);
    return { path: LIST_PATH, notice };
  });
}

/** Moves the bin that holds a tag to the farm that scanned it. */
export function moveConflictBin(context, key, form) {
  async function moveBin({ client, states: [source, target], conflict, bin }) {
    if (!target) {
      throw createConflictError(`${bin.code} already belongs to this farm.`);
    }
    await requireActiveFarm(
      client,
      conflict.farmId,
      `${conflict.farmName} is deactivated. Reactivate it before moving a bin there.`,
    );
    transferBin(source, target, {
      binId: bin.id,
      newBinId: randomUUID(),
      actor: context.actor,
    });
    return {
      resolution: 'moved',
      action: 'Moved bin',
      detail: `${bin.farmName} → ${conflict.farmName}`,
      notice: `Moved ${bin.code} to ${conflict.farmName}. Ask ${conflict.authorName} to sync, open the refused bin and tap “Use ${bin.code} instead”, which keeps it in its draft batch. If they discard the registration, they must scan the bin into its batch again.`,
    };
  }
  return changeConflictBin(context, key, form, moveBin);
}

/** Retires the bin that holds a tag, so that the refused registration can be retried. */
export function retireConflictBin(context, key, form) {
  return changeConflictBin(context, key, form, ({ states, conflict, bin }) => {
    retireBin(states[0], { binId: bin.id });
    return {
      resolution: 'retired',
      action: 'Retired bin',
      detail: bin.farmName,
      notice: `Retired ${bin.code}. Ask ${conflict.authorName} to retry the registration.`,
    };
  });
}

/** Closes a conflict and changes no bin. */
export function dismissTagConflict(context, key) {
  return withTransaction(context.pool, async client => {
    const conflict = await lockTagConflict(client, key);
    await resolveRefusal(client, key, context.actor, 'dismissed');
    await insertAuditEntry(client, context, {
      action: 'Dismissed tag conflict of',
      subject: conflict.farmName,
      detail: conflict.tagIds.join(', '),
      path: getConflictPath(key),
    });
    return {
      path: LIST_PATH,
      notice: 'Dismissed the conflict. No bin was changed.',
    };
  });
}
