import { useRef } from 'react';
import { useDialog } from '../../components';
import { useBatchActions } from '../../hooks/batchHooks';
import MoveBinDialog from './MoveBinDialog';

/**
 * Returns the two stages of adding a bin to `batch`. `addBin({tagId} | {binId})`
 * resolves to a result of `addBinToBatch`. For the outcome `inOtherDraft`,
 * `promptToMove(result)` asks the user and resolves to the final result.
 */
export const useAddBin = batch => {
  const { openDialog } = useDialog();
  const { addBinToBatch } = useBatchActions();
  const movableBatchIdsRef = useRef([]);

  const addBin = (binReference, movableBatchIds = movableBatchIdsRef.current) =>
    addBinToBatch({ ...binReference, batchId: batch.id, movableBatchIds });

  const promptToMove = async result => {
    const choice = await openDialog(close => (
      <MoveBinDialog
        result={result}
        batchNumber={batch.localNumber}
        onClose={close}
      />
    ));
    if (!choice) {
      return result;
    }
    if (choice === 'moveAll') {
      movableBatchIdsRef.current.push(result.sourceBatch.id);
    }
    return addBin({ binId: result.bin.id }, [result.sourceBatch.id]);
  };

  return { addBin, promptToMove };
};
