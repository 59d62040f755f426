import { createRecordRouter } from '../records/recordRouter.js';
import { listStaff } from './staffRepository.js';
import {
  STAFF_RECORD_TYPE,
  addStaff,
  resetStaffPassword,
} from './staffService.js';

/** Creates the routes under `/office/staff`. */
export function createStaffRouter(pool) {
  return createRecordRouter(pool, {
    type: STAFF_RECORD_TYPE,
    viewDirectory: 'staff',
    listRecords: listStaff,
    addRecord: addStaff,
    resetPassword: resetStaffPassword,
  });
}
