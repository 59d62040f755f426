export { ACTIONS, getActionName } from './actions.js';
export { applyOperations } from './applyOperations.js';
export { formatBinCode } from './binRules.js';
export { createFarmState } from './farmState.js';
export { toBatchRecord, toBinRecord } from './records.js';
export { acceptBatch, rejectBatch, returnBins } from './staffBatchRules.js';
export { replaceTag, retireBin, transferBin } from './staffBinRules.js';
export { getOperationScope } from './scope.js';
