import { findBinsByTagIds } from '../bins/binRepository.js';
import { requireFound } from '../http/errors.js';
import {
  findTagConflict,
  findTagConflictsByBinIds,
  listOpenTagConflicts,
} from './tagConflictRepository.js';

// Gives each conflict the `bins` that hold its tags: none, one or two.
async function addHoldingBins(client, conflicts) {
  const bins = await findBinsByTagIds(
    client,
    conflicts.flatMap(conflict => conflict.tagIds),
  );
  return conflicts.map(conflict => ({
    ...conflict,
    bins: bins.filter(bin =>
      [bin.tagA, bin.tagB].some(tagId => conflict.tagIds.includes(tagId)),
    ),
  }));
}

/** Reads a page of open conflicts, each with the `bins` that hold its tags. */
export async function getTagConflictPage(pool, cursors) {
  const page = await listOpenTagConflicts(pool, cursors);
  return { ...page, rows: await addHoldingBins(pool, page.rows) };
}

/** Returns a conflict with the `bins` that hold its tags. */
export async function getTagConflict(client, key) {
  const conflict = requireFound(await findTagConflict(client, key));
  return { ...conflict, bins: await findBinsByTagIds(client, conflict.tagIds) };
}

/** Returns the conflicts of a farm's attempts to register `binIds`, each with its `bins`. */
export async function getTagConflictsOfBins(pool, farmId, binIds) {
  return addHoldingBins(
    pool,
    await findTagConflictsByBinIds(pool, farmId, binIds),
  );
}
