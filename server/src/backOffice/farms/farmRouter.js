import { createRecordRouter } from '../records/recordRouter.js';
import { listFarms } from './farmRepository.js';
import { FARM_RECORD_TYPE } from './farmService.js';

/** Creates the routes under `/office/farms`. */
export function createFarmRouter(pool) {
  return createRecordRouter(pool, {
    type: FARM_RECORD_TYPE,
    viewDirectory: 'farms',
    listRecords: listFarms,
  });
}
