import { isCreation, isDeletion, isSubmit } from '../../domain/operations';
import { getBinName } from '../common/binText';

const ACTION_KEYS = {
  registerBin: 'sync:operation.register_bin',
  editBin: 'sync:operation.edit_bin',
  addBin: 'sync:operation.add_bin',
  removeBin: 'sync:operation.remove_bin',
  deleteBin: 'sync:operation.delete_bin',
  createBatch: 'sync:operation.create_batch',
  editBatch: 'sync:operation.edit_batch',
  deleteBatch: 'sync:operation.delete_batch',
  submitBatch: 'sync:operation.submit_batch',
  reopenBatch: 'sync:operation.reopen_batch',
};

/** Picks the operation that best stands for several on one record. */
export const getMainOperation = operations =>
  operations.find(isSubmit) ??
  operations.find(isDeletion) ??
  operations.find(isCreation) ??
  operations.at(-1);

/** Names an operation of a queue entry, for example "Add B-000123 to batch 12". */
export const getOperationTitle = (t, { entity, record }, operation) =>
  t(
    ACTION_KEYS[operation.action],
    entity === 'bin'
      ? { bin: getBinName(record), number: operation.batchNumber ?? '–' }
      : { number: record.localNumber },
  );
