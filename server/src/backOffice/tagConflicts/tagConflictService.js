import { randomUUID } from 'node:crypto';
import { changeFarmData } from '../../farmData/changeFarmData.js';
import { withTransaction } from '../../database/transaction.js';
import { retireBin, transferBin } from '../../sync/rules/index.js';
import { insertAuditEntry } from '../audit/auditRepository.js';
import { findBinsByTagIds } from '../bins/binRepository.js';
import { createConflictError, requireFound } from '../http/errors.js';
import {
  lockOpenRefusal,
  resolveRefusal,
} from '../refusals/refusalRepository.js';
import {
  findTagConflict,
  listOpenTagConflicts,
} from './tagConflictRepository.js';

const LIST_PATH = '/office/tag-conflicts';

function createStaleError() {
  return createConflictError(
    'This conflict has changed since you opened the page. Nothing was saved.',
  );
}

function getConflictPath({ farmId, id }) {
  return `${LIST_PATH}/${farmId}/${id}`;
}

/** Reads a page of open conflicts, each with the `bins` that hold its tags. */
export async function getTagConflictPage(pool, cursors) {
  const page = await listOpenTagConflicts(pool, cursors);
  const bins = await findBinsByTagIds(
    pool,
    page.rows.flatMap(conflict => conflict.tagIds),
  );
  const rows = page.rows.map(conflict => ({
    ...conflict,
    bins: bins.filter(bin =>
      [bin.tagA, bin.tagB].some(tagId => conflict.tagIds.includes(tagId)),
    ),
  }));
  return { ...page, rows };
}

/** Returns a conflict with the `bins` that hold its tags: none, one or two. */
export async function getTagConflict(client, key) {
  const conflict = requireFound(await findTagConflict(client, key));
  return { ...conflict, bins: await findBinsByTagIds(client, conflict.tagIds) };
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

// `applyRule` receives the state of the bin's farm and, if it differs, of the scanning farm.
async function changeConflictBin(context, key, binId, applyRule) {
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
    const { resolution, action, detail, notice } = applyRule(
      states,
      conflict,
      bin,
    );
    const path = getConflictPath(key);
    await insertAuditEntry(client, context, {
      action,
      subject: bin.code,
      detail,
      path,
    });
    if (
      conflict.bins.some(other => other !== bin && other.farmId !== key.farmId)
    ) {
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
export function moveConflictBin(context, key, binId) {
  return changeConflictBin(
    context,
    key,
    binId,
    ([source, target], conflict, bin) => {
      if (!target) {
        throw createConflictError(`${bin.code} already belongs to this farm.`);
      }
      transferBin(source, target, {
        binId,
        newBinId: randomUUID(),
        actor: context.actor,
      });
      return {
        resolution: 'moved',
        action: 'Moved bin',
        detail: `${bin.farmName} → ${conflict.farmName}`,
        notice: `Moved ${bin.code} to ${conflict.farmName}. Ask ${conflict.authorName} to sync and discard the refused registration.`,
      };
    },
  );
}

/** Retires the bin that holds a tag, so that the refused registration can be retried. */
export function retireConflictBin(context, key, binId) {
  return changeConflictBin(context, key, binId, ([state], conflict, bin) => {
    retireBin(state, { binId });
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
