import {
  getBinCounts,
  getBinDetail,
  getBinTypeOptions,
  lookUpTag,
  searchBins,
} from '../services/binQueryService';
import { deleteBin, editBin, registerBin } from '../services/binService';
import { replaceDuplicateBins } from '../services/duplicateBinService';
import { useServiceAction } from './useServiceAction';
import { usePagedServiceQuery, useServiceQuery } from './useServiceQuery';

/** Query of `getBinDetail`. */
export const useBin = binId => useServiceQuery('bin', getBinDetail, { binId });

/** Paged query of `searchBins`; `status` is null for every status. */
export const useBinList = ({ searchText, status }) =>
  usePagedServiceQuery('bins', searchBins, { searchText, status });

/** Query of `getBinCounts`. */
export const useBinCounts = () => useServiceQuery('binCounts', getBinCounts);

/** Query of `getBinTypeOptions`. */
export const useBinTypeOptions = () =>
  useServiceQuery('binTypeOptions', getBinTypeOptions);

/** Returns the bin services as actions; see `useServiceAction`. */
export const useBinActions = () => ({
  lookUpTag: useServiceAction(lookUpTag),
  registerBin: useServiceAction(registerBin),
  editBin: useServiceAction(editBin),
  deleteBin: useServiceAction(deleteBin),
  replaceDuplicateBins: useServiceAction(replaceDuplicateBins),
});
