import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import {
  countBatchesByStatus,
  findLatestDraft,
  listBatchesDispatchedSince,
  listBatchesNeedingAttention,
} from '../database/batchRepository';
import { countBinsByStatus } from '../database/binRepository';
import { hasPermission } from '../domain/permissions';
import { sumBy } from '../utils/collections';

const CHART_DAY_COUNT = 7;

const readDispatchDays = async (connection, nowMs) => {
  const firstDay = addDays(startOfDay(nowMs), 1 - CHART_DAY_COUNT);
  const batches = await listBatchesDispatchedSince(
    connection,
    firstDay.toISOString(),
  );
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const day = addDays(firstDay, index);
    const dayBatches = batches.filter(batch =>
      isSameDay(batch.confirmedAt, day),
    );
    return {
      date: day.toISOString(),
      binCount: sumBy(dayBatches, batch => batch.binCount),
      estimatedWeightKg: sumBy(dayBatches, batch => batch.estimatedWeightKg),
    };
  });
};

/**
 * Returns everything that Home shows. `dispatchDays` are the last seven days in
 * the device's time zone, oldest first. `attentionBatches` are rejected or have
 * a `submitState`; they are listed only for roles that can act on them.
 */
export const getHomeSummary = ({ clock, database, store }) =>
  database.read(async connection => ({
    binCounts: await countBinsByStatus(connection),
    batchCounts: await countBatchesByStatus(connection),
    dispatchDays: await readDispatchDays(connection, clock.now()),
    latestDraft: await findLatestDraft(connection),
    attentionBatches: hasPermission(
      store.getState().session.user?.role,
      'submitBatch',
    )
      ? await listBatchesNeedingAttention(connection)
      : [],
  }));
