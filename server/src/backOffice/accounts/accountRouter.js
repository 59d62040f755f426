import { listFarmOptions } from '../farms/farmRepository.js';
import { createRecordRouter } from '../records/recordRouter.js';
import { listAccounts } from './accountRepository.js';
import {
  ACCOUNT_RECORD_TYPE,
  ROLES,
  addAccount,
  resetAccountPassword,
} from './accountService.js';

/** Creates the routes under `/office/accounts`. */
export function createAccountRouter(pool) {
  return createRecordRouter(pool, {
    type: ACCOUNT_RECORD_TYPE,
    viewDirectory: 'accounts',
    listRecords: listAccounts,
    loadViewData: async () => ({
      roles: ROLES,
      farmOptions: await listFarmOptions(pool),
    }),
    addRecord: addAccount,
    resetPassword: resetAccountPassword,
  });
}
