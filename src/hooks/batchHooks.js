import {
  getBatchCounts,
  getBatchDetail,
  getBatchPage,
  getRecentHaulierNames,
} from '../services/batchQueryService';
import {
  createBatch,
  deleteBatch,
  editBatch,
  reopenBatch,
  submitBatch,
} from '../services/batchService';
import { getHomeSummary } from '../services/homeService';
import { addBinToBatch, removeBinFromBatch } from '../services/loadingService';
import { useServiceAction } from './useServiceAction';
import { usePagedServiceQuery, useServiceQuery } from './useServiceQuery';

/** Query of `getBatchDetail`. */
export const useBatch = batchId =>
  useServiceQuery('batch', getBatchDetail, { batchId });

/** Paged query of the batches that have one of `statuses`. */
export const useBatchList = statuses =>
  usePagedServiceQuery('batches', getBatchPage, { statuses });

/** Query of `getBatchCounts`. */
export const useBatchCounts = () =>
  useServiceQuery('batchCounts', getBatchCounts);

/** Query of `getRecentHaulierNames`. */
export const useRecentHaulierNames = () =>
  useServiceQuery('recentHaulierNames', getRecentHaulierNames);

/** Query of `getHomeSummary`. */
export const useHomeSummary = () =>
  useServiceQuery('homeSummary', getHomeSummary);

/** Returns the batch services as actions; see `useServiceAction`. */
export const useBatchActions = () => ({
  createBatch: useServiceAction(createBatch),
  editBatch: useServiceAction(editBatch),
  deleteBatch: useServiceAction(deleteBatch),
  addBinToBatch: useServiceAction(addBinToBatch),
  removeBinFromBatch: useServiceAction(removeBinFromBatch),
  submitBatch: useServiceAction(submitBatch),
  reopenBatch: useServiceAction(reopenBatch),
});
