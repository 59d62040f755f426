import { createRecordRouter } from '../records/recordRouter.js';
import { listBinTypePage } from './binTypeRepository.js';
import { BIN_TYPE_RECORD_TYPE } from './binTypeService.js';

/** Creates the routes under `/office/bin-types`. */
export function createBinTypeRouter(pool) {
  return createRecordRouter(pool, {
    type: BIN_TYPE_RECORD_TYPE,
    viewDirectory: 'binTypes',
    listRecords: listBinTypePage,
  });
}
